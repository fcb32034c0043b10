import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeadlineItem} from '../../api/generated/client';
import {DetailSkeleton} from '../../components/DetailSkeleton';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {QueryScreen} from '../../components/QueryScreen';
import {RecordHeader} from '../../components/RecordHeader';
import {RemoveButton} from '../../components/RemoveButton';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useDeadline, useDeleteDeadline} from '../../hooks/resources/deadlines';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {capitalize} from '../../utils/text';
import {ParentCaseRow} from '../agenda/ParentCaseRow';
import {CalculationMismatchBanner} from './CalculationMismatchBanner';
import {DeadlineCompletionButton} from './DeadlineCompletionButton';
import {SavedCalculation} from './SavedCalculation';
import {useDeadlineLabels} from './useDeadlineLabels';

export function DeadlineDetailScreen({
  route,
}: AppScreenProps<'DeadlineDetail'>): ReactNode {
  const {t} = useTranslation('deadlines');
  const query = useDeadline(route.params.deadlineId);
  const deletion = useDeleteDeadline();

  return (
    <QueryScreen
      title={t('detail.title')}
      query={query}
      isBeingRemoved={!deletion.isIdle}
      skeleton={<DetailSkeleton rowCounts={[2]} />}
      errorTitle={t('detail.errorTitle')}>
      {deadline => (
        <Screen
          header={<DeadlineHeader deadline={deadline} />}
          footer={<DeadlineCompletionButton deadline={deadline} />}>
          <ScreenScrollView onRefresh={query.refetch}>
            <CalculationMismatchBanner
              calculation={deadline.calculation}
              dueDate={deadline.dueDate}
            />
            <DeadlineSummary deadline={deadline} />
            {deadline.calculation && (
              <SavedCalculation calculation={deadline.calculation} />
            )}
            <RemoveButton
              recordId={deadline.id}
              deletion={deletion}
              label={t('remove.action')}
              title={t('remove.title')}
              message={t('remove.message')}
              confirmLabel={t('remove.confirm')}
              successMessage={t('remove.success')}
            />
          </ScreenScrollView>
        </Screen>
      )}
    </QueryScreen>
  );
}

function DeadlineHeader({deadline}: {deadline: DeadlineItem}): ReactNode {
  const {t} = useTranslation('deadlines');
  const navigation = useNavigation();
  const {tag, dueLabel} = useDeadlineLabels(deadline);

  return (
    <RecordHeader
      title={t('detail.title')}
      name={deadline.title}
      caption={dueLabel}
      status={tag.label}
      editLabel={t('edit.title')}
      onEdit={() =>
        navigation.navigate('EditDeadline', {deadlineId: deadline.id})
      }
    />
  );
}

function DeadlineSummary({deadline}: {deadline: DeadlineItem}): ReactNode {
  const {t} = useTranslation('deadlines');
  const {today, formatDateTime} = useDateFormatter();
  const {completedAt, dueDate} = deadline;

  return (
    <ListGroup>
      <ParentCaseRow record={deadline} />
      {completedAt !== null && (
        <ListRow
          leading={<IconTile icon={CircleCheck} tone="success" />}
          title={t('detail.completedAt')}
          subtitle={capitalize(formatDateTime(completedAt))}
        />
      )}
      {completedAt === null && dueDate >= today && (
        <ListRow
          leading={<IconTile icon={BellRing} />}
          title={t('detail.reminders')}
          subtitle={t('form.reminders')}
        />
      )}
    </ListGroup>
  );
}
