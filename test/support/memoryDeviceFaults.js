import { trackFlushes } from './memoryDisks';

const READS = ['exists', 'list', 'size', 'read', 'getItem'];
const isRead = name => READS.includes(name);
const isChange = name => !isRead(name);

const FAILURE = new Error('EIO');
const neverReturns = () => new Promise(() => {});
const fails = () => Promise.reject(FAILURE);
const works = call => call.whole();
const failsHalfWay = call => call.half().then(fails);

// A kill at a read leaves the same disk as one before the next change.
const kill = { at: isChange, struck: neverReturns, kills: true };

/** Which calls a fault can strike, what the struck call does, and for how many such calls it lasts. */
const FAULTS = {
  error: { at: isChange, struck: failsHalfWay },
  lastingError: {
    at: isChange,
    struck: failsHalfWay,
    later: fails,
    lasts: Infinity,
  },
  killBefore: kill,
  killDuring: {
    ...kill,
    at: name => ['write', 'append', 'move', 'remove'].includes(name),
    struck: call => call.half().then(neverReturns),
  },
  powerCutLosingBytes: { ...kill, cutsPower: { names: false } },
  powerCutLosingNames: { ...kill, cutsPower: { names: true } },
  /** Android reports success for a removal that failed. */
  silentRemove: { at: name => name === 'remove', struck: call => call.half() },
  failedReads: { at: isRead, struck: fails, later: fails },
  /** On a phone, a check that cannot look answers no. */
  falseAbsences: { at: isRead, struck: saysNo, later: saysNo },
};

function saysNo(call) {
  return call.name === 'exists' ? Promise.resolve(false) : fails();
}

/**
 * Makes a memory device meet a fault at the nth call, from 0, that the fault can strike.
 * `lasts` is the length of a burst. `killed` resolves if the fault is a kill.
 */
export function arm(device, kind, nth, lasts = FAULTS[kind].lasts ?? 1) {
  const { at, struck, later = works, kills, cutsPower } = FAULTS[kind];
  const cutPower = cutsPower && trackFlushes(device);
  let seen = 0;
  let mended = false;
  let onKill;
  const killed = new Promise(resolve => (onKill = resolve));
  const wasStruck = () => seen > nth;

  function intercept(call) {
    if (kills && wasStruck()) {
      return neverReturns();
    }
    if (mended || !at(call.name)) {
      return works(call);
    }
    const sinceStrike = seen++ - nth;
    if (sinceStrike === 0) {
      if (kills) {
        onKill();
      }
      return struck(call);
    }
    return sinceStrike > 0 && sinceStrike < lasts ? later(call) : works(call);
  }

  for (const seam of [device.files, device.keyValues]) {
    for (const [name, whole] of Object.entries(seam)) {
      if (typeof whole === 'function') {
        seam[name] = (...args) =>
          intercept({
            name,
            whole: () => whole(...args),
            half: async () => device.halfDone[name]?.(...args),
          });
      }
    }
  }

  return {
    killed,
    wasStruck,
    /** Whether a longer burst would have struck more calls. */
    wasOutlasted: () => seen > nth + lasts,
    /** Ends the fault. A power cut takes its toll now, even if no call was struck. */
    end() {
      mended = true;
      cutPower?.(cutsPower);
    },
  };
}
