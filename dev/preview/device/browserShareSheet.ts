import type { ShareSheet } from '../../../src/types/device';
import type { Files } from '../../../src/types/files';
import { readWhole } from './files/browserFiles';

/** Nothing tells a page when the browser has finished reading a download. */
const DOWNLOAD_GRACE_MS = 60_000;

const markdownFile = (contents: BlobPart, name: string) =>
  new File([contents], name, { type: 'text/markdown' });

function download(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

/** Chrome says that it can share any file, and then refuses Markdown. */
async function showedShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) {
    return false;
  }
  return navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

export function createBrowserShareSheet(files: Files): ShareSheet {
  return {
    async shareText(text) {
      if (!(await showedShareSheet({ text }))) {
        download(markdownFile(text, 'citelamp-result.md'));
      }
    },
    async shareMarkdownFile(path) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      const file = markdownFile(await readWhole(files, path), name);
      if (!(await showedShareSheet({ files: [file] }))) {
        download(file);
      }
    },
  };
}
