import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AppointmentHistoryEntry} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {makeStyles, radius, spacing} from '../../theme';
import {capitalize} from '../../utils/text';

interface HistoryRowProps {
  entry: AppointmentHistoryEntry;
  isLast: boolean;
}

export function AppointmentHistory({
  entries,
}: {
  entries: AppointmentHistoryEntry[];
}): ReactNode {
  const {t} = useTranslation('appointments');
  return (
    <>
      <SectionHeader title={t('history.title')} />
      <Card>
        {entries.map((entry, index) => (
          <HistoryRow
            key={index}
            entry={entry}
            isLast={index === entries.length - 1}
          />
        ))}
      </Card>
    </>
  );
}

function HistoryRow({entry, isLast}: HistoryRowProps): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation('appointments');
  const {formatDateTime} = useDateFormatter();
  const {type, actor, startsAt, previousStartsAt, note, createdAt} = entry;
  const eventKey =
    type === 'booked' && actor === 'lawyer' ? 'bookedByLawyer' : type;
  const details = [
    startsAt && t('history.time', {dateTime: formatDateTime(startsAt)}),
    previousStartsAt &&
      t('history.previousTime', {dateTime: formatDateTime(previousStartsAt)}),
    note && t('detail.quotation', {text: note}),
  ].filter(Boolean);

  return (
    <View accessible style={styles.row}>
      <View style={styles.timeline}>
        <View style={styles.marker} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.texts}>
        <AppText weight="medium">{t(`history.events.${eventKey}`)}</AppText>
        {details.length > 0 && (
          <AppText variant="caption">{details.join('\n')}</AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {capitalize(formatDateTime(createdAt))}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: {flexDirection: 'row', gap: spacing.md},
  timeline: {alignItems: 'center', gap: 6, paddingTop: 6},
  marker: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  connector: {
    flex: 1,
    width: 2,
    marginBottom: -spacing.md,
    backgroundColor: colors.border,
  },
  texts: {flex: 1},
}));
