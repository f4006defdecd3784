import { Mutex } from 'async-mutex';
import { SAVE_FAILED, SUBJECTS } from '../../constants/messages/storage';
import type { KeyValueStore } from '../../types/device';
import type { SettingsStore } from '../../types/services';
import type { Settings } from '../../types/settings';
import { migrateSettings } from '../migrations/migrations';
import { explained, tryAgainLater } from './explained';
import { throwFailedRead } from './folder';
import { anyRecord, parseRecord, serializeRecord } from './format';
import { DAMAGED_SETTINGS_KEY, SETTINGS_KEY } from './paths';
import { faultFrom } from './problems';
import { settingsRecord } from './records';
import type { Store } from './store';

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  sampleHidden: false,
  showAllEvidence: false,
};

const parse = (json: string) =>
  settingsRecord.parse(migrateSettings(parseRecord(json, anyRecord)));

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

  async function load() {
    const json = await keyValues.getItem(SETTINGS_KEY).catch(throwFailedRead);
    if (json === null) {
      return { settings: DEFAULT_SETTINGS };
    }
    try {
      return { settings: parse(json) };
    } catch (cause) {
      const error = problems.reportUnusable(
        SETTINGS_KEY,
        faultFrom(cause),
        SUBJECTS.settings,
      );
      return { settings: DEFAULT_SETTINGS, unusable: { error, json } };
    }
  }

  async function update(change: Partial<Settings>): Promise<void> {
    const { settings, unusable } = await load();
    if (unusable?.error.fault === 'newer') {
      throw unusable.error;
    }
    if (unusable) {
      await keyValues.setItem(DAMAGED_SETTINGS_KEY, unusable.json);
    }
    const json = serializeRecord({ ...settings, ...change });
    await keyValues.setItem(SETTINGS_KEY, json);
    problems.forget(SETTINGS_KEY);
  }

  return {
    read: async () => (await turn(load)).settings,
    update: change => explained(SAVE_FAILED, () => turn(() => update(change))),
  };
}
