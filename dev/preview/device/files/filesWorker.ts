import { opfsOperations } from './opfsOperations';
import { buffersOf, type FileReply, type FileRequest } from './protocol';

self.onmessage = async ({ data }: MessageEvent<FileRequest>) => {
  const { id, name, args } = data;
  try {
    const result: unknown = await Reflect.apply(
      opfsOperations[name],
      null,
      args,
    );
    self.postMessage({ id, result } satisfies FileReply, {
      transfer: buffersOf([result]),
    });
  } catch (error) {
    self.postMessage({ id, error } satisfies FileReply);
  }
};
