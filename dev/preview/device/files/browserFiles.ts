import type { Files } from '../../../../src/types/files';
import {
  buffersOf,
  type FileOperations,
  type FileReply,
  type FileRequest,
  type OperationName,
} from './protocol';

type Result<Name extends OperationName> = Awaited<
  ReturnType<FileOperations[Name]>
>;

/** Passes each call to the worker that holds the files. */
export function createBrowserFiles(libraryLost: Promise<void>): Files {
  const worker = new Worker(new URL('./filesWorker.ts', import.meta.url), {
    type: 'module',
  });
  libraryLost.then(() => worker.terminate());
  const waiting = new Map<number, (reply: FileReply) => void>();
  let nextId = 0;

  worker.onmessage = ({ data: reply }: MessageEvent<FileReply>) => {
    waiting.get(reply.id)?.(reply);
    waiting.delete(reply.id);
  };

  async function call<Name extends OperationName>(
    name: Name,
    ...args: Parameters<FileOperations[Name]>
  ): Promise<Result<Name>> {
    const request: FileRequest = { id: nextId++, name, args };
    const reply = await new Promise<FileReply>(resolve => {
      waiting.set(request.id, resolve);
      worker.postMessage(request, buffersOf(args));
    });
    if ('error' in reply) {
      throw reply.error;
    }
    return reply.result as Result<Name>;
  }

  return {
    dataDir: '/data',
    cacheDir: '/cache',
    exists: path => call('exists', path),
    list: dir => call('list', dir),
    size: path => call('size', path),
    read: (path, position, length) => call('read', path, position, length),
    // The worker takes the buffer over, so it gets a copy of just these bytes.
    write: (path, bytes) => call('write', path, bytes.slice()),
    append: (path, bytes) => call('append', path, bytes.slice()),
    flush: path => call('flush', path),
    move: (from, to) => call('move', from, to),
    remove: path => call('remove', path),
    makeDir: path => call('makeDir', path),
  };
}

export async function readWhole(files: Files, path: string) {
  const bytes = await files.read(path, 0, await files.size(path));
  return bytes as Uint8Array<ArrayBuffer>;
}
