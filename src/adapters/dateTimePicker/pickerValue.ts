import type {DateTimeDialogProps} from '../types';

// The native pickers take instants, so a wall-clock value needs an instant to carry it. A time uses
// UTC, which has no DST gap. A date uses local noon, because Android applies the minimum and
// maximum in the phone's zone.

type Mode = DateTimeDialogProps['mode'];

interface PickerOptions extends Pick<
  DateTimeDialogProps,
  'mode' | 'minuteInterval'
> {
  value: Date;
  timeZoneName?: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

function toLocalNoon(date: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function toPickerOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
  minuteInterval,
}: DateTimeDialogProps): PickerOptions {
  if (mode === 'time') {
    return {
      mode,
      minuteInterval,
      timeZoneName: 'UTC',
      value: new Date(`2000-01-01T${value}:00Z`),
    };
  }
  return {
    mode,
    value: toLocalNoon(value),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}

export function fromPickerValue(mode: Mode, instant: Date): string {
  if (mode === 'time') {
    return instant.toISOString().slice(11, 16);
  }
  return [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}
