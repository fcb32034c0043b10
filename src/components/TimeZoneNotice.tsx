import Globe from 'lucide-react-native/icons/globe';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '../context/AdaptersContext';
import {useTimeZone} from '../context/TimeZoneContext';
import {useNow} from '../hooks/useNow';
import type {ColorName} from '../theme';
import {getUtcOffset} from '../utils/dates';
import {IconLabel} from './IconLabel';

/** Labels the displayed zone. Renders nothing while the phone's clock agrees with it. */
export function TimeZoneNotice({color}: {color?: ColorName}): ReactNode {
  const {t} = useTranslation();
  const {device} = useAdapters();
  const now = useNow();
  const offset = getUtcOffset(now, useTimeZone());

  if (offset === getUtcOffset(now, device.getTimeZone())) {
    return null;
  }
  return (
    <IconLabel
      icon={Globe}
      color={color}
      label={t('timeZoneNotice', {offset})}
    />
  );
}
