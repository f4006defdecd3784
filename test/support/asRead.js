import { blocksIn } from '../../src/document/blocks';
import { sentencesIn } from '../../src/document/sentences';
import { wholeOf } from './sourceTexts';

/** The blocks that show anything. Any kind but a paragraph is named, with its level and marker. */
export function shown(source, range = wholeOf(source)) {
  return blocksIn(source, range)
    .filter(block => block.text)
    .map(({ kind, level, marker, text }) =>
      kind === 'paragraph'
        ? text
        : { [[kind + (level || ''), marker].filter(Boolean).join(' ')]: text },
    );
}

export function said(source, range = wholeOf(source)) {
  return sentencesIn(source, range).map(sentence => sentence.text);
}

/** The stretches that are shown in a style. */
export function styled(source, style) {
  return blocksIn(source, wholeOf(source))
    .flatMap(block => block.spans)
    .filter(span => span.styles.includes(style))
    .map(span => span.text);
}

export function rangeOf({ text }, words) {
  const start = text.indexOf(words);
  return { start, end: start + words.length };
}

export const WRAPPED = [
  'For one year the town tested whether dimmer street lights in',
  'Port Wrenlow could protect its seabirds and still be safe.',
  'Volunteers walked every block twice a night and wrote down',
  'what they found.',
];
export const PARAGRAPH = WRAPPED.join(' ');
