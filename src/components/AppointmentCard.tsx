import type {LucideIcon} from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {
  AppointmentListItem,
  AppointmentMode,
} from '../api/generated/client';
import {useDateFormatter} from '../hooks/useDateFormatter';
import {spacing} from '../theme';
import {formatCentavos} from '../utils/money';
import {AppointmentTags} from './AppointmentTags';
import {AppText} from './AppText';
import {Card} from './Card';
import {Divider} from './Divider';
import {IconLabel} from './IconLabel';

export interface AppointmentCardProps {
  appointment: AppointmentListItem;
  /** Set it where no day heading precedes the card. */
  isDateShown?: boolean;
  onPress?: () => void;
}

/** From this font scale on, the time goes above the details, so that the name keeps its width. */
const MIN_STACKED_FONT_SCALE = 1.5;

export const modeIcons: Record<AppointmentMode, LucideIcon> = {
  in_person: MapPin,
  video: Video,
};

export function AppointmentCard({
  appointment,
  isDateShown = false,
  onPress,
}: AppointmentCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatTime} = useDateFormatter();
  const isStacked = useWindowDimensions().fontScale >= MIN_STACKED_FONT_SCALE;
  const {client, startsAt, durationMinutes, mode, feeCentavos} = appointment;

  return (
    <Card onPress={onPress} style={!isStacked && styles.columns}>
      <View style={styles.timeColumn}>
        <AppText variant="strong" weight="bold">
          {formatTime(startsAt)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('durationMinutes', {count: durationMinutes})}
        </AppText>
      </View>
      <Divider orientation={isStacked ? 'horizontal' : 'vertical'} />
      <View style={styles.details}>
        <AppText variant="strong" numberOfLines={2}>
          {client.fullName}
        </AppText>
        <View style={styles.modeAndFee}>
          <IconLabel icon={modeIcons[mode]} label={t(`modes.${mode}`)} />
          <AppText variant="label" style={styles.fee}>
            {formatCentavos(feeCentavos)}
          </AppText>
        </View>
        <AppointmentTags appointment={appointment} isDateShown={isDateShown} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', alignItems: 'center', paddingVertical: 14},
  timeColumn: {minWidth: 48},
  details: {flex: 1},
  modeAndFee: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  fee: {marginLeft: 'auto'},
});
