import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeadlineItem} from '../../api/generated/client';
import {Button} from '../../components/Button';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useUpdateDeadline} from '../../hooks/resources/deadlines';

/** Marks a deadline completed, or pending again. */
export function DeadlineCompletionButton({
  deadline,
}: {
  deadline: DeadlineItem;
}): ReactNode {
  const {t} = useTranslation('deadlines', {keyPrefix: 'completion'});
  const {isOnline} = useConnectivity();
  const update = useUpdateDeadline(deadline.id, {isErrorInline: false});
  const isCompleted = deadline.completedAt !== null;

  function toggleCompletion(): void {
    update.mutate(
      {version: deadline.version, isCompleted: !isCompleted},
      {onSuccess: () => showToast(t(isCompleted ? 'reopened' : 'completed'))},
    );
  }

  return (
    <Button
      variant={isCompleted ? 'secondary' : 'primary'}
      icon={isCompleted ? RotateCcw : Check}
      label={t(isCompleted ? 'reopen' : 'complete')}
      isLoading={update.isPending}
      disabled={!isOnline}
      onPress={toggleCompletion}
    />
  );
}
