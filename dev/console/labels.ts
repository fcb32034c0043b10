import type {AppointmentMode} from '../../src/api/generated/client';
import {moment} from '../../src/utils/moment';

export const MODE_LABELS: Record<AppointmentMode, string> = {
  in_person: 'In person',
  video: 'Video',
};

export function formatInstant(
  instant: string,
  timeZone: string,
  pattern = 'ddd D MMM, HH:mm',
): string {
  return moment.tz(instant, timeZone).locale('en').format(pattern);
}
