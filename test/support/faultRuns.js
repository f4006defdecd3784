import { arm } from './memoryDeviceFaults';
import { copyOf, filesOn, launch, visibleState } from './storedData';

export const LONGEST_BURST = { failedReads: 40, falseAbsences: 2 };

export let pointsTried = 0;

const sortedKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;
export const asJson = state => JSON.stringify(state, sortedKeys);

/** Comparing strings first spares thousands of slow deep comparisons. */
export function expectSame(json, expected) {
  if (json !== expected) {
    expect(JSON.parse(json)).toEqual(JSON.parse(expected));
  }
}

const stateByDisk = new Map();

/** What a healthy launch shows, and the files that it leaves. Many faults leave the same disk. */
export async function reopen(device) {
  const key = [
    ...filesOn(device).map(
      path => `${path}:${device.disk.get(path).toString('latin1')}`,
    ),
    ...device.storedValues,
  ].join();
  if (!stateByDisk.has(key)) {
    const copy = copyOf(device, 'ios');
    const shown = asJson(await visibleState(launch(copy)));
    // A stray position file is empty, and goes at the next save instead of at launch.
    const files = filesOn(copy)
      .filter(path => !path.includes('/position/'))
      .map(path => path.replace(/damaged-.*/, 'damaged'));
    stateByDisk.set(key, { shown, files: asJson(files) });
  }
  return stateByDisk.get(key);
}

export function expectState(reopened, ...allowed) {
  const expected =
    allowed.find(({ shown }) => shown === reopened.shown) ?? allowed[0];
  expectSame(reopened.shown, expected.shown);
  expectSame(reopened.files, expected.files);
}

/** Runs `work` once for each call that the fault can strike, and for each length of burst. */
export async function atEveryCall(newDevice, kind, work, check) {
  for (let nth = 0, struck = true; struck; nth++) {
    for (let length = 1, goesOn = true; goesOn; length++) {
      const isBurst = kind in LONGEST_BURST;
      const device = newDevice();
      const fault = arm(device, kind, nth, isBurst ? length : undefined);
      const app = launch(device);
      const outcome = await Promise.race([
        work(app).then(
          () => 'done',
          error => error,
        ),
        fault.killed.then(() => 'killed'),
      ]);
      struck = fault.wasStruck();
      goesOn = isBurst && length < LONGEST_BURST[kind] && fault.wasOutlasted();
      fault.end();
      await check(app, outcome, length);
      pointsTried += 1;
    }
  }
}
