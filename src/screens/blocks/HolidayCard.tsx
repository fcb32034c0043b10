import Check from 'lucide-react-native/icons/check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {hasErrorCode} from '../../api/errors';
import type {Holiday} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/showToast';
import {Tag} from '../../components/Tag';
import {useAdapters} from '../../context/AdaptersContext';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useCreateBlock} from '../../hooks/resources/blocks';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {translateError} from '../../i18n/errorMessages';
import {spacing} from '../../theme';
import {capitalize} from '../../utils/text';
import {BlockConflicts} from './BlockConflicts';

/** A holiday with its block button, followed by the reason when the block is refused. */
export function HolidayCard({
  holiday: {date, name, startsAt, endsAt, isBlocked},
}: {
  holiday: Holiday;
}): ReactNode {
  const {t} = useTranslation('blocks');
  const {isOnline} = useConnectivity();
  const {formatCalendarDate} = useDateFormatter();
  const [id] = useState(useAdapters().generateUuid);
  const {mutate: createBlock, isPending, error} = useCreateBlock();
  const dateLabel = formatCalendarDate(date);

  function blockHoliday(): void {
    createBlock(
      {id, startsAt, endsAt, reason: name},
      {onSuccess: () => showToast(t('holidays.saved', {date: dateLabel}))},
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={capitalize(dateLabel)}
          subtitle={name}
          trailing={
            isBlocked ? (
              <Tag tone="success" icon={Check} label={t('holidays.blocked')} />
            ) : (
              <Button
                variant="secondary"
                size="compact"
                label={t('holidays.block')}
                aria-label={t('holidays.blockDate', {date: dateLabel})}
                isLoading={isPending}
                disabled={!isOnline}
                onPress={blockHoliday}
                style={styles.button}
              />
            )
          }
        />
      </ListGroup>
      {hasErrorCode(error, 'block_conflict') ? (
        <BlockConflicts conflicts={error.conflicts} />
      ) : (
        error && <Banner tone="danger" message={translateError(error)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({button: {paddingHorizontal: spacing.lg}});
