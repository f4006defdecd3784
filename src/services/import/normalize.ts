export function normalizeLineEndings(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** An editor that adds a mark to a file that has one leaves two. */
export function dropByteOrderMarks(text: string): string {
  return text.replace(/^\uFEFF+/, '');
}
