import { damagedMessage, newerMessage } from '../../constants/messages/storage';
import { ExplainedError } from '../../types/errors';
import { NewerFormatError } from './format';
import { isWithin, setAsidePrefix } from './paths';

export type Fault = 'missing' | 'damaged' | 'newer';

export const faultFrom = (parseError: unknown): Fault =>
  parseError instanceof NewerFormatError ? 'newer' : 'damaged';

/** Unlike a `FailedRead`, it is known what the file holds, and trying again will not help. */
export class UnusableFile extends ExplainedError {
  readonly fault: Fault;

  /** `subject` is what the file is to the user. */
  constructor(fault: Fault, subject: string) {
    super(fault === 'newer' ? newerMessage(subject) : damagedMessage(subject));
    this.fault = fault;
  }
}

export const isDamage = (error: unknown) =>
  error instanceof UnusableFile && error.fault !== 'newer';

export function nullIfUnusable(error: unknown): null {
  if (error instanceof UnusableFile) {
    return null;
  }
  throw error;
}

/** The files that could not be used in this launch, each with its message. */
export function createProblems() {
  const messages = new Map<string, string>();
  return {
    list: () => [...new Set(messages.values())],
    has: (path: string) => messages.has(path),
    report(path: string, message: string): void {
      messages.set(path, message);
    },
    /** Returns the error, for a caller that cannot go on without the file. */
    reportUnusable(path: string, fault: Fault, subject: string): UnusableFile {
      const error = new UnusableFile(fault, subject);
      messages.set(path, error.message);
      return error;
    },
    /** Its message follows the old file, and goes if that was not kept. */
    replaced(path: string, oldTo?: string): void {
      const message = messages.get(path);
      messages.delete(path);
      if (message && oldTo) {
        messages.set(oldTo, message);
      }
    },
    /** Takes a file with its damaged copies, or a folder with all that it holds. */
    forget(path: string): void {
      for (const each of messages.keys()) {
        if (isWithin(each, path) || each.startsWith(setAsidePrefix(path))) {
          messages.delete(each);
        }
      }
    },
    clear: () => messages.clear(),
  };
}
