const WORK_BETWEEN_TURNS_MS = 40;

/** Long work awaits the result between its slices, so that the screen gets a turn. */
export function createPause(): () => Promise<void> {
  let lastTurn = Date.now();
  return async () => {
    if (Date.now() - lastTurn >= WORK_BETWEEN_TURNS_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastTurn = Date.now();
    }
  };
}
