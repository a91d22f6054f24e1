import * as settingsRepository from '../repositories/settingsRepository.js';
import {BusEvent} from './eventBus.js';

export const createSettingsService = ({pool, runChange}) => ({
  getSettings: () => settingsRepository.getSettings(pool),

  /** Changes only the fields that are present. */
  updateSettings: fields =>
    runChange(async ({database, queueEvent}) => {
      const settings = await settingsRepository.updateSettings(
        database,
        fields,
      );
      queueEvent(BusEvent.SETTINGS_CHANGED, {settings});
      return settings;
    }),
});
