import type { Picker } from '../../../src/types/device';
import type { Files } from '../../../src/types/files';

const COPIES_DIR = '/picked';

function chooseFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: '.pdf,.txt,.md,.markdown',
    multiple: true,
    hidden: true,
  });
  // Safari fires no event on an input outside the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

export function createBrowserPicker(files: Files): Picker {
  async function keepCopy(file: File) {
    const path = `${COPIES_DIR}/${crypto.randomUUID()}`;
    await files.makeDir(COPIES_DIR);
    await files.write(path, new Uint8Array(await file.arrayBuffer()));
    return path;
  }

  return {
    pick: async () =>
      (await chooseFiles()).map(file => ({
        name: file.name,
        size: file.size,
        copy: () => keepCopy(file),
      })),
    async clearCopies() {
      if (await files.exists(COPIES_DIR)) {
        await files.remove(COPIES_DIR);
      }
    },
  };
}
