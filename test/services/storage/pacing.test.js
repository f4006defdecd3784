import { createPause } from '../../../src/services/pacing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a pause gives the screen a turn only after a stretch of work', async () => {
  const pause = createPause();
  await pause();

  jest.advanceTimersByTime(50);
  const turn = pause();
  expect(jest.getTimerCount()).toBe(1);
  jest.runAllTimers();
  await turn;

  await pause();
  expect(jest.getTimerCount()).toBe(0);
});
