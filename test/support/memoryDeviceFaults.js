const CHANGING_CALLS = [
  'write',
  'append',
  'move',
  'remove',
  'makeDir',
  'setItem',
  'removeItem',
];

const neverReturns = () => new Promise(() => {});
const fails = () => Promise.reject(new Error('ENOENT'));

/** What the struck call does, and what every later one does until `mend`. */
const FAULTS = {
  error: {
    struck: call => call.half().then(fails),
    later: call => call.whole(),
  },
  lastingError: {
    struck: call => call.half().then(fails),
    later: call =>
      CHANGING_CALLS.includes(call.name) ? fails() : call.whole(),
  },
  killBefore: { struck: neverReturns, later: neverReturns, kills: true },
  killDuring: {
    struck: call => call.half().then(neverReturns),
    later: neverReturns,
    kills: true,
  },
  /** Android reports success for a removal that failed. */
  silentRemove: {
    only: 'remove',
    struck: call => call.half(),
    later: call => call.whole(),
  },
};

/**
 * Wraps a memory device. After `arm(kind, n)`, its nth storage call from then
 * on, counted from 0, meets that fault. `killed` resolves if the fault is a kill.
 */
export function withFaults(device) {
  const state = { fault: null, callsLeft: 0, struck: false };
  let onKill;
  const killed = new Promise(resolve => (onKill = resolve));

  function intercept(call) {
    const { fault } = state;
    if (!fault || (fault.only ?? call.name) !== call.name) {
      return call.whole();
    }
    if (state.struck) {
      return fault.later(call);
    }
    if (state.callsLeft-- > 0) {
      return call.whole();
    }
    state.struck = true;
    if (fault.kills) {
      onKill();
    }
    return fault.struck(call);
  }

  const wrap = seam =>
    new Proxy(seam, {
      get: (_, name) =>
        typeof seam[name] === 'function'
          ? (...args) =>
              intercept({
                name,
                whole: () => seam[name](...args),
                half: async () => device.halfDone[name]?.(...args),
              })
          : seam[name],
    });

  return {
    ...device,
    files: wrap(device.files),
    keyValues: wrap(device.keyValues),
    killed,
    arm: (kind, callsLeft) =>
      Object.assign(state, { fault: FAULTS[kind], callsLeft }),
    mend: () => (state.fault = null),
    wasStruck: () => state.struck,
  };
}
