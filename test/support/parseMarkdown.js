import { Parser } from 'commonmark';

function childrenOf(node) {
  const children = [];
  for (let child = node.firstChild; child; child = child.next) {
    children.push(child);
  }
  return children;
}

/** Anything but text shows as ⟦type:content⟧. */
function render(node) {
  if (node.type === 'softbreak' || node.type === 'linebreak') {
    return '\n';
  }
  const content = node.literal ?? childrenOf(node).map(render).join('');
  return ['text', 'paragraph'].includes(node.type)
    ? content
    : `⟦${node.type}:${content}⟧`;
}

/** What a Markdown reader makes of the text: the type and content of each block. */
export function parseMarkdown(markdown) {
  return childrenOf(new Parser().parse(markdown)).map(block => [
    block.type,
    childrenOf(block)
      .map(render)
      .join(block.type === 'block_quote' ? '\n\n' : ''),
  ]);
}
