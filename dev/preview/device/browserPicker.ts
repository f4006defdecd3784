import type { Inbox, PickedFile, Picker } from '../../../src/types/device';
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

async function removeIfThere(files: Files, path: string) {
  if (await files.exists(path)) {
    await files.remove(path);
  }
}

function pickedFiles(files: Files, chosen: File[]): PickedFile[] {
  return chosen.map(file => {
    const path = `${COPIES_DIR}/${crypto.randomUUID()}`;
    return {
      name: file.name,
      type: file.type || null,
      size: file.size,
      async copy() {
        await files.makeDir(COPIES_DIR);
        await files.write(path, new Uint8Array(await file.arrayBuffer()));
        return path;
      },
      discard: () => removeIfThere(files, path),
    };
  });
}

export function createBrowserPicker(files: Files): Picker {
  return {
    pick: async () => pickedFiles(files, await chooseFiles()),
    clearCopies: () => removeIfThere(files, COPIES_DIR),
  };
}

/** Dropping files on the page stands for "Open in Citelamp". */
export function createBrowserInbox(files: Files): Inbox {
  const waiting: File[] = [];
  const listeners = new Set<() => void>();

  addEventListener('dragover', event => {
    if (event.dataTransfer?.types.includes('Files')) {
      event.preventDefault();
    }
  });
  addEventListener('drop', event => {
    if (event.dataTransfer?.files.length) {
      event.preventDefault();
      waiting.push(...event.dataTransfer.files);
      listeners.forEach(listener => listener());
    }
  });

  return {
    take: async () => pickedFiles(files, waiting.splice(0)),
    onArrival(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
