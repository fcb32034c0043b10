import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/showToast';
import {useAdapters} from '../../context/AdaptersContext';
import {
  loadReminderSettings,
  saveReminderSettings,
  type ReminderSettings,
} from '../../reminders/settings';
import {updateReminders} from '../../reminders/updateReminders';

interface ReminderSettingsState {
  /** Null until the stored settings are read. */
  settings: ReminderSettings | null;
  changeSettings: (settings: ReminderSettings) => Promise<void>;
}

export function useReminderSettings(): ReminderSettingsState {
  const {t} = useTranslation('reminders');
  const adapters = useAdapters();
  const {preferenceStorage} = adapters;
  const [settings, setSettings] = useState<ReminderSettings | null>(null);

  useEffect(() => {
    void loadReminderSettings(preferenceStorage).then(setSettings);
  }, [preferenceStorage]);

  async function changeSettings(nextSettings: ReminderSettings): Promise<void> {
    setSettings(nextSettings);
    try {
      await saveReminderSettings(preferenceStorage, nextSettings);
      await updateReminders(adapters);
    } catch {
      showToast(t('saveFailed'), 'error');
      setSettings(await loadReminderSettings(preferenceStorage));
    }
  }

  return {settings, changeSettings};
}
