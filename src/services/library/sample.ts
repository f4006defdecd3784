import { SAMPLE_TEXT, SAMPLE_TITLE } from '../../../assets/sample/sample';
import { hashText } from '../import/hashText';
import type { StorageParts } from '../storage/parts';
import { saveDocument } from './documents';

/** Call it inside a turn. */
export async function addSample(parts: StorageParts): Promise<string> {
  const { device, catalog } = parts;
  const present = (await catalog.entries()).find(entry => entry.isSample);
  if (present) {
    return present.id;
  }
  const id = device.newId();
  const { textHash, slices } = await hashText(device.hasher, SAMPLE_TEXT);
  await saveDocument(parts, {
    id,
    title: SAMPLE_TITLE,
    kind: 'markdown',
    isSample: true,
    byteSize: slices.reduce((sum, slice) => sum + slice.length, 0),
    text: SAMPLE_TEXT,
    pageStarts: [],
    printMarks: null,
    textHash,
    slices,
  });
  return id;
}
