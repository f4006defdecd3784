import { filesOn, launch } from '../../support/storedData';

const note = name => ({ name: `${name}.txt`, content: `Text of ${name}` });

let app;

beforeEach(() => {
  app = launch();
});

const takeHandedOver = options =>
  app.library.importHandedOver({
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
const titles = async () => (await app.library.list()).map(({ title }) => title);
const copies = () =>
  filesOn(app.device).filter(path => !path.startsWith('/data/'));

test('files that came before launch go through the same import, and leave no copy', async () => {
  app.device.handOver(note('a'), { name: 'b.txt', content: '' }, note('c'));

  const report = await takeHandedOver();

  expect(report.failures).toEqual([
    { fileName: 'b.txt', message: 'This file is empty.' },
  ]);
  expect(await titles()).toEqual(['c', 'a']);
  expect(copies()).toEqual([]);
});

test('a file that arrives during an import joins it', async () => {
  const steps = new Set();
  let later;

  const report = await app.importFiles([note('a'), note('b')], {
    onProgress({ fileName, fileNumber, fileCount }) {
      steps.add(`${fileName} ${fileNumber}/${fileCount}`);
      if (!later) {
        app.device.handOver(note('c'));
        later = takeHandedOver();
      }
    },
  });

  expect([...steps]).toEqual(['a.txt 1/2', 'b.txt 2/3', 'c.txt 3/3']);
  expect(report.documentIds).toHaveLength(3);
  expect(await later).toEqual({ documentIds: [], failures: [] });
});

test('an open picker does not hold up a file that is handed over', async () => {
  app.device.picker.pick = () => new Promise(() => {});
  app.importFiles([]);
  app.device.handOver(note('a'));

  await takeHandedOver();

  expect(await titles()).toEqual(['a']);
  expect(app.device.awakeHolds()).toBe(0);
});

test('a cancelled import discards the files that it never reached', async () => {
  app.device.handOver(note('a'), note('b'));
  const files = await app.device.inbox.take();
  const discards = files.map(file => jest.spyOn(file, 'discard'));
  jest.spyOn(app.device.inbox, 'take').mockResolvedValueOnce(files);
  const controller = new AbortController();

  await takeHandedOver({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  discards.forEach(discard => expect(discard).toHaveBeenCalledTimes(1));
  expect(await titles()).toEqual([]);
  expect(app.device.awakeHolds()).toBe(0);
});

test('the screen is kept awake while a file is read and saved, but not while a question waits', async () => {
  const { awakeHolds } = app.device;
  await app.importOne(note('a'));
  const seen = new Set();

  await app.importFiles([note('a'), { name: 'b.docx' }], {
    onProgress: () => seen.add(`working ${awakeHolds()}`),
    async resolveConflict() {
      seen.add(`asking ${awakeHolds()}`);
      return 'both';
    },
  });

  expect([...seen]).toEqual(['working 1', 'asking 0']);
  expect(awakeHolds()).toBe(0);
});
