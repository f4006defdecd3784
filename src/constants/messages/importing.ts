import type { RefusalCause } from '../../types/importing';
import { MAX_FILE_BYTES, MAX_PDF_CHARACTERS, MAX_PDF_PAGES } from '../limits';
import { withCommas } from './numbers';

const SAVE_AS_UTF_8 = 'Save it as UTF-8 text and import it again.';
const SPLIT_IT = 'Split it and import the parts.';

export const REFUSALS = {
  wrongType: {
    cause: 'unreadable',
    message: 'Only .pdf, .txt, .md and .markdown files can be imported.',
  },
  unreadable: {
    cause: 'unreadable',
    message:
      'This file could not be read. If it is in a cloud folder, download it first, and check that this device has free space.',
  },
  empty: { cause: 'empty', message: 'This file is empty.' },
  tooLarge: {
    cause: 'too-large',
    message: `This file is larger than ${MAX_FILE_BYTES / 1e6} MB. ${SPLIT_IT}`,
  },
  wrongEncoding: {
    cause: 'encoding',
    message: `This file uses an encoding other than UTF-8, or holds binary data. ${SAVE_AS_UTF_8}`,
  },
  cutOffText: {
    cause: 'encoding',
    message: `This file is cut off in the middle of a character, or uses an encoding other than UTF-8. ${SAVE_AS_UTF_8}`,
  },
  damagedPdf: {
    cause: 'unreadable',
    message: 'This file is damaged, cut off or not a PDF. Try a fresh copy.',
  },
  lockedPdf: {
    cause: 'locked',
    message:
      'This PDF is locked with a password. Save a copy without the password and import that.',
  },
  textlessPdf: {
    cause: 'no-text',
    message: 'This PDF has no selectable text.',
  },
  tooManyPages: {
    cause: 'too-large',
    message: `This PDF has more than ${withCommas(MAX_PDF_PAGES)} pages. ${SPLIT_IT}`,
  },
  tooMuchText: {
    cause: 'too-large',
    message: `This PDF holds more than ${MAX_PDF_CHARACTERS / 1e6} million characters. ${SPLIT_IT}`,
  },
} satisfies Record<string, { cause: RefusalCause; message: string }>;

export const notImported = (fileName: string) =>
  `“${fileName}” was not imported`;

export const PICKER_FAILED = 'The file picker could not be opened. Try again.';
export const HAND_OVER_FAILED =
  'The file did not arrive from the other app. Send it again.';
