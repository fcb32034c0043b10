import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CalculatedDeadline} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {translateError} from '../../i18n/errorMessages';
import {disabledStyle, radius, spacing} from '../../theme';
import {CalculationCalendar} from './CalculationCalendar';
import {SkippedDayList} from './SkippedDayList';

interface CalculationResultProps {
  query: UseQueryResult<CalculatedDeadline>;
  onToggleDate?: (date: string) => void;
}

export function CalculationResult({
  query,
  onToggleDate,
}: CalculationResultProps): ReactNode {
  const {t} = useTranslation(['deadlines', 'common']);
  const {formatCalendarDate} = useDateFormatter();
  const {data: result, error, isPlaceholderData, refetch} = query;

  if (result === undefined) {
    return error ? (
      <Banner
        tone="neutral"
        title={t('calendar.errorTitle')}
        message={translateError(error)}
        action={{label: t('common:actions.retry'), onPress: () => refetch()}}
      />
    ) : (
      <Skeleton isPadded={false}>
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={160} borderRadius={radius.control} />
      </Skeleton>
    );
  }
  return (
    <View
      aria-busy={isPlaceholderData}
      style={[styles.result, isPlaceholderData && disabledStyle]}>
      <View aria-live="polite">
        <AppText variant="strong" weight="bold">
          {t('calendar.lastDay', {date: formatCalendarDate(result.dueDate)})}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('calendar.effectiveDate', {
            date: formatCalendarDate(result.effectiveDate),
          })}
        </AppText>
      </View>
      <CalculationCalendar result={result} onToggleDate={onToggleDate} />
      {onToggleDate && (
        <AppText variant="caption" color="primaryText">
          {t('calendar.toggleHint')}
        </AppText>
      )}
      <SkippedDayList days={result.days} />
    </View>
  );
}

const styles = StyleSheet.create({result: {gap: spacing.md}});
