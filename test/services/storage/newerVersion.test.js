import {
  launch,
  LIBRARY,
  smallLibrary,
  visibleState,
} from '../../support/storedData';

const INDEX = `${LIBRARY}/index.json`;
const CLIPS = `${LIBRARY}/clips.json`;
const NEWER = '{"version":99,"shape":"unknown"}';

let device;
let ids;

const makeNewer = path => device.disk.set(path, Buffer.from(NEWER));

beforeEach(async () => {
  ({ device, ids } = await smallLibrary());
  await device.picker.clearCopies();
});

describe('data from a newer version', () => {
  const refused = promise => expect(promise).rejects.toThrow('newer version');

  test('as the index leaves every file untouched', async () => {
    makeNewer(INDEX);
    const before = new Map(device.disk);
    const app = launch(device);

    await refused(app.library.list());
    await refused(app.library.addSample());
    await refused(app.library.remove(ids.tides));
    await refused(app.importOne({ name: 'new.txt', content: 'New' }));
    await refused(app.runs.remove(ids.tides, 'a'));
    await refused(app.board.verify(ids.clip));

    expect(await app.problems()).toEqual([expect.stringContaining('newer')]);
    await device.picker.clearCopies();
    expect(device.disk).toEqual(before);
  });

  test('as the clips closes only the board', async () => {
    makeNewer(CLIPS);
    const app = launch(device);

    await refused(app.board.list());
    await refused(app.clip(ids.atlas, 'North'));
    await app.library.remove(ids.tides);

    expect(device.disk.get(CLIPS).toString()).toBe(NEWER);
  });

  test('as an unfinished change is not carried out or cleared', async () => {
    await device.files.makeDir('/data/pending');
    makeNewer('/data/pending/journal.json');
    const before = new Map(device.disk);

    await refused(launch(device).library.list());

    expect(device.disk).toEqual(before);
  });

  test('as the settings is not overwritten', async () => {
    device.storedValues.set('settings', NEWER);

    await refused(launch(device).settings.update({ appearance: 'dark' }));

    expect(device.storedValues.get('settings')).toBe(NEWER);
  });

  test('goes with Delete all data', async () => {
    makeNewer(INDEX);
    const app = launch(device);
    await refused(app.library.list());

    await app.deleteAllData();

    expect(await visibleState(app)).toMatchObject({
      documents: [],
      problems: [],
    });
  });
});
