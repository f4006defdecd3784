import { tmpdir } from 'node:os';
import { hashText } from '../../src/services/import/hashText';
import { readPickedFile } from '../../src/services/import/readPickedFile';
import type { SourceText } from '../../src/types/document';
import { createNodeDevice, pickedFileAt } from './nodeDevice';

/** Reads a file as an import does, and saves nothing. Rejects with an `ImportRefusal`. */
export async function readSource(
  path: string,
): Promise<SourceText & { textHash: string }> {
  const device = createNodeDevice(tmpdir());
  const file = pickedFileAt(path);
  const { kind, text, pageStarts, printMarks } = await readPickedFile(
    device,
    file,
    () => {},
  );
  const { textHash } = await hashText(device.hasher, text);
  return { kind, text, pageStarts, printMarks, textHash };
}
