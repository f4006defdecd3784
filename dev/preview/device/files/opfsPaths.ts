// Each look-up is a trip to the browser's main process, so results are kept.
const knownFolders = new Map<string, FileSystemDirectoryHandle>();
const knownContents = new Map<string, Promise<File>>();

export async function locate(
  path: string,
  options?: FileSystemGetDirectoryOptions,
) {
  const slash = path.lastIndexOf('/');
  return {
    parent: await folderAt(path.slice(0, slash), options),
    name: path.slice(slash + 1),
  };
}

export async function folderAt(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  if (path === '') {
    return navigator.storage.getDirectory();
  }
  let folder = knownFolders.get(path);
  if (!folder || options?.create) {
    const { parent, name } = await locate(path, options);
    folder = await parent.getDirectoryHandle(name, options);
    knownFolders.set(path, folder);
  }
  return folder;
}

export async function fileAt(path: string, options?: FileSystemGetFileOptions) {
  const { parent, name } = await locate(path);
  return parent.getFileHandle(name, options);
}

/** A `File` refers to bytes on disk and holds none of them. */
export function contentsAt(path: string): Promise<File> {
  let contents = knownContents.get(path);
  if (!contents) {
    contents = fileAt(path).then(file => file.getFile());
    contents.catch(() => knownContents.delete(path));
    knownContents.set(path, contents);
  }
  return contents;
}

/** Must follow every change to a file or folder. */
export function forget(path: string) {
  knownContents.delete(path);
  if (knownFolders.has(path)) {
    knownFolders.clear();
    knownContents.clear();
  }
}
