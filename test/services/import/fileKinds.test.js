import { REFUSALS } from '../../../src/constants/messages/importing';
import { readPickedFile } from '../../../src/services/import/readPickedFile';
import { createMemoryDevice } from '../../support/memoryDevice';

const SENTENCE = 'The pier reopens in May, once the new timber has been laid.';
const PDF = { content: '%PDF-1.7', pages: [SENTENCE] };
const TEXT = { content: SENTENCE };

async function read(name, type, content) {
  const device = createMemoryDevice();
  device.queuePick({ name, ...content });
  const [file] = await device.picker.pick();
  return readPickedFile(device, { ...file, type }, () => {});
}

test.each([
  ['Pier', 'application/pdf', 'pdf', 'Pier', PDF],
  ['2301.12345v2', 'application/pdf', 'pdf', '2301.12345v2', PDF],
  ['download.php', 'application/pdf', 'pdf', 'download.php', PDF],
  ['Pier', null, 'pdf', 'Pier', PDF],
  ['Pier', 'application/octet-stream', 'pdf', 'Pier', PDF],
  ['Minutes 3.5', 'Text/Plain; charset=utf-8', 'text', 'Minutes 3.5', TEXT],
  ['README', 'text/markdown', 'markdown', 'README', TEXT],
  ['Pier.v2.MD', 'text/plain', 'markdown', 'Pier.v2', TEXT],
])(
  '"%s" of type %s is %s, titled "%s"',
  async (name, type, kind, title, content) => {
    expect(await read(name, type, content)).toMatchObject({ kind, title });
  },
);

test.each([
  ['dues.csv', 'text/plain'],
  ['Pier.docx', null],
  ['Pier', 'image/png'],
  ['Pier', null],
  ['Untitled', 'text/uri-list'],
])('"%s" of type %s is refused for its type', async (name, type) => {
  await expect(read(name, type, TEXT)).rejects.toThrow(
    REFUSALS.wrongType.message,
  );
});
