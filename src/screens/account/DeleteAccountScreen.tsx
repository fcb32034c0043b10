import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/errors';
import type {AppointmentListItem} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListGroup} from '../../components/ListGroup';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {useAuth, useLawyer} from '../../context/AuthContext';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useRequestDeletion} from '../../hooks/resources/account';
import {useSheet} from '../../hooks/useSheet';
import {useUnresolvedConflicts} from '../../hooks/useUnresolvedConflicts';
import {DataExportRow} from './DataExportRow';
import {DeletionConflicts} from './DeletionConflicts';
import {DeletionConsequences} from './DeletionConsequences';
import {PrivacyNoticeRow} from './PrivacyNoticeRow';

function getConflicts(error: unknown): AppointmentListItem[] {
  return hasErrorCode(error, 'future_appointments_exist')
    ? error.conflicts
    : [];
}

export function DeleteAccountScreen(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'deletion'});
  const {isOnline} = useConnectivity();
  const {signOut} = useAuth();
  const {email, approvalStatus} = useLawyer();
  const confirmSheet = useSheet();
  // Without approval, the lawyer cannot open appointments to cancel them.
  const [hasHiddenAppointments, setHasHiddenAppointments] = useState(false);
  const deletion = useRequestDeletion(() => {
    void signOut();
    showToast(t('requested'));
  });
  const conflicts = useUnresolvedConflicts(getConflicts(deletion.error));

  function openConfirmation(): void {
    deletion.reset();
    confirmSheet.open();
  }

  function confirmDeletion(): void {
    deletion.mutate(
      {cancelsFutureAppointments: hasHiddenAppointments},
      {
        onError: error => {
          if (hasErrorCode(error, 'future_appointments_exist')) {
            setHasHiddenAppointments(error.conflicts.length === 0);
            confirmSheet.close();
          }
        },
      },
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={
        <Button
          label={t(hasHiddenAppointments ? 'cancelAndSubmit' : 'submit')}
          variant="danger"
          disabled={!isOnline}
          onPress={openConfirmation}
        />
      }>
      <ScreenScrollView>
        {hasHiddenAppointments && (
          <Banner
            tone="danger"
            title={t('hiddenConflictTitle')}
            message={t('hiddenConflictMessage')}
          />
        )}
        {conflicts.length > 0 ? (
          <DeletionConflicts appointments={conflicts} />
        ) : (
          <DeletionConsequences />
        )}
        <ListGroup>
          {approvalStatus === 'approved' && <DataExportRow />}
          <PrivacyNoticeRow />
        </ListGroup>
      </ScreenScrollView>
      <ConfirmSheet
        {...confirmSheet.props}
        title={t('confirmTitle')}
        message={t('confirmMessage', {email})}
        confirmLabel={t('confirm')}
        isDestructive
        isLoading={deletion.isPending}
        disabled={!isOnline}
        error={deletion.error}
        onConfirm={confirmDeletion}
      />
    </Screen>
  );
}
