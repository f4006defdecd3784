import { Mutex } from 'async-mutex';
import { SAVE_FAILED, SUBJECTS } from '../../constants/messages/storage';
import type { KeyValueStore } from '../../types/device';
import { ExplainedError } from '../../types/errors';
import type { SettingsStore } from '../../types/services';
import type { Settings } from '../../types/settings';
import { explained, tryAgainLater } from './explained';
import { parseRecord, serializeRecord } from './format';
import { DAMAGED_SETTINGS_KEY, SETTINGS_KEY } from './paths';
import { faultFrom } from './problems';
import { settingsRecord } from './records';
import type { Store } from './store';

const DEFAULTS: Settings = {
  appearance: 'system',
  sampleHidden: false,
  showAllEvidence: false,
};

const parse = (json: string | null) =>
  json === null ? DEFAULTS : parseRecord(json, settingsRecord);

export function createSettingsStore(
  keyValues: KeyValueStore,
  { problems, recovered }: Store,
): SettingsStore {
  // Not the store's turns, so that a switch of appearance never waits for a large import.
  const turns = new Mutex();

  function turn<T>(work: () => Promise<T>): Promise<T> {
    return turns.runExclusive(() =>
      recovered().catch(tryAgainLater).then(work),
    );
  }

  /** Never rejects, because no screen shows until it has answered. */
  async function read(): Promise<Settings> {
    try {
      const settings = parse(await keyValues.getItem(SETTINGS_KEY));
      problems.forget(SETTINGS_KEY);
      return settings;
    } catch (error) {
      const { message } = faultFrom(error, SUBJECTS.settings);
      problems.report(SETTINGS_KEY, message);
      return DEFAULTS;
    }
  }

  async function readToChange(): Promise<Settings> {
    const json = await keyValues.getItem(SETTINGS_KEY);
    try {
      return parse(json);
    } catch (error) {
      const { fault, message } = faultFrom(error, SUBJECTS.settings);
      if (fault === 'newer') {
        throw new ExplainedError(message);
      }
      await keyValues.setItem(DAMAGED_SETTINGS_KEY, json ?? '');
      return DEFAULTS;
    }
  }

  async function update(change: Partial<Settings>): Promise<void> {
    const settings = { ...(await readToChange()), ...change };
    await keyValues.setItem(SETTINGS_KEY, serializeRecord(settings));
    problems.forget(SETTINGS_KEY);
  }

  return {
    read: () => turn(read),
    update: change => explained(SAVE_FAILED, () => turn(() => update(change))),
  };
}
