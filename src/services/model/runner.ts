import { Mutex } from 'async-mutex';
import { NOTHING_READ } from '../../evidence/runs/runState';
import type { Device } from '../../types/device';
import type { RunProgress, RunRequest } from '../../types/run';
import type { ActiveRun, Runner, RunSlot } from '../../types/runner';
import type { DataServices } from '../../types/services';
import { runAndSave } from './runAndSave';

interface UnderWay {
  view: ActiveRun;
  isDiscarded: boolean;
}

const keyOf = ({ documentId, kind }: RunSlot) => `${documentId} ${kind}`;

export function createRunner(device: Device, data: DataServices): Runner {
  // A phone's model takes one request at a time.
  const modelTurn = new Mutex();
  const underWay = new Map<string, UnderWay>();
  const listeners = new Set<() => void>();
  const notify = () => listeners.forEach(listener => listener());

  /** A run that is stopped while it waits goes on at once, only to end. */
  async function takeTurn(signal: AbortSignal): Promise<() => void> {
    const turn = modelTurn.acquire();
    if (!signal.aborted) {
      await new Promise(resolve => {
        signal.addEventListener('abort', resolve);
        turn.then(resolve);
      });
    }
    return () => turn.then(release => release());
  }

  function begin(request: RunRequest) {
    const controller = new AbortController();
    const entry: UnderWay = {
      isDiscarded: false,
      view: {
        id: device.newId(),
        request,
        stage: underWay.size > 0 ? 'waiting' : 'reading',
        fraction: 0,
        outcome: NOTHING_READ,
        stop: () => controller.abort(),
      },
    };
    underWay.set(keyOf(request), entry);
    notify();
    return runAndSave(device, data, entry.view, {
      signal: controller.signal,
      takeTurn: () => takeTurn(controller.signal),
      isDiscarded: () => entry.isDiscarded,
      onProgress(progress: RunProgress) {
        entry.view = { ...entry.view, ...progress };
        notify();
      },
    });
  }

  return {
    async start(request, onEnd) {
      if (underWay.has(keyOf(request))) {
        return;
      }
      try {
        const end = await begin(request).catch(error => ({ run: null, error }));
        await onEnd?.(end);
      } finally {
        underWay.delete(keyOf(request));
        notify();
      }
    },
    activeIn: slot => underWay.get(keyOf(slot))?.view ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    discard(matches) {
      for (const entry of underWay.values()) {
        if (matches(entry.view.request)) {
          entry.isDiscarded = true;
          entry.view.stop();
        }
      }
    },
  };
}
