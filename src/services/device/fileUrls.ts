export function fileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function pathOf(url: string): string {
  return decodeURIComponent(url.replace(/^file:\/\//, ''));
}
