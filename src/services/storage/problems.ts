import { damagedMessage, newerMessage } from '../../constants/messages/storage';
import { NewerFormatError } from './format';

interface Fault {
  fault: 'missing' | 'damaged' | 'newer';
  message: string;
}

export type Reading<T> = { fault: null; value: T } | Fault;

export type Problems = ReturnType<typeof createProblems>;

export function faultFrom(error: unknown, subject: string): Fault {
  return error instanceof NewerFormatError
    ? { fault: 'newer', message: newerMessage(subject) }
    : { fault: 'damaged', message: damagedMessage(subject) };
}

/** The files that could not be used in this launch, each with its message. */
export function createProblems() {
  const messages = new Map<string, string>();
  return {
    list: () => [...messages.values()],
    has: (path: string) => messages.has(path),
    report(path: string, message: string): void {
      messages.set(path, message);
    },
    follow(path: string, movedTo: string): void {
      const message = messages.get(path);
      if (message) {
        messages.delete(path);
        messages.set(movedTo, message);
      }
    },
    /** Takes a file, or a folder with all that it holds. */
    forget(path: string): void {
      for (const reported of messages.keys()) {
        if (reported === path || reported.startsWith(`${path}/`)) {
          messages.delete(reported);
        }
      }
    },
  };
}
