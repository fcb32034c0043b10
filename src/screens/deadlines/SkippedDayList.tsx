import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CalculatedDay} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';

const NO_BREAK_SPACE = '\u00A0';

/** Names every skipped day of a calculation, grouped by its reason. */
export function SkippedDayList({days}: {days: CalculatedDay[]}): ReactNode {
  const {t} = useTranslation('deadlines');
  const {formatShortDate} = useDateFormatter();
  const reasons = days.flatMap(({skipReason}) => skipReason ?? []);

  return (
    <View style={styles.list}>
      <AppText role="heading" variant="label" weight="bold">
        {t('calendar.skippedCount', {count: reasons.length})}
      </AppText>
      {[...new Set(reasons)].map(reason => (
        <View key={reason}>
          <AppText variant="label">{t(`skipReasons.${reason}`)}</AppText>
          <AppText variant="caption" color="textMuted">
            {days
              .filter(({skipReason}) => skipReason === reason)
              .map(({date}) =>
                formatShortDate(date).replaceAll(' ', NO_BREAK_SPACE),
              )
              .join(' · ')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.sm}});
