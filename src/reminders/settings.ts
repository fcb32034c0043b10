import * as v from 'valibot';
import type {KeyValueStorage} from '../adapters/types';

const SETTINGS_KEY = 'reminderSettings';

export const LEAD_MINUTES_OPTIONS = [15, 30, 60, 120, 1440] as const;

export type LeadMinutes = (typeof LEAD_MINUTES_OPTIONS)[number];

export interface ReminderSettings {
  isEnabled: boolean;
  /** Each event gets one reminder per entry, that many minutes before it starts. */
  leadMinutes: LeadMinutes[];
}

const DEFAULT_SETTINGS: ReminderSettings = {isEnabled: true, leadMinutes: [60]};

const storedSettingsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    isEnabled: v.boolean(),
    leadMinutes: v.array(v.picklist(LEAD_MINUTES_OPTIONS)),
  }),
);

export async function loadReminderSettings(
  storage: KeyValueStorage,
): Promise<ReminderSettings> {
  const result = v.safeParse(
    storedSettingsSchema,
    await storage.getItem(SETTINGS_KEY),
  );
  return result.success ? result.output : DEFAULT_SETTINGS;
}

export function saveReminderSettings(
  storage: KeyValueStorage,
  settings: ReminderSettings,
): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
