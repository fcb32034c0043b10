import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseDetail, CaseStatus} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useUpdateCase} from '../../hooks/resources/cases';
import {useSheet} from '../../hooks/useSheet';

interface CaseStatusButtonProps {
  caseFile: CaseDetail;
  hasPendingEntries: boolean;
}

/** Closes an open case after a confirmation, or reopens a closed one. */
export function CaseStatusButton({
  caseFile,
  hasPendingEntries,
}: CaseStatusButtonProps): ReactNode {
  const {t} = useTranslation('cases', {keyPrefix: 'statusChange'});
  const {isOnline} = useConnectivity();
  const sheet = useSheet();
  const update = useUpdateCase(caseFile.id, {isErrorInline: false});
  const isOpen = caseFile.status === 'open';

  function changeStatus(status: CaseStatus): void {
    sheet.close();
    update.mutate(
      {version: caseFile.version, status},
      {onSuccess: () => showToast(t(`success.${status}`))},
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isOpen ? FolderCheck : FolderOpen}
        label={t(isOpen ? 'close' : 'reopen')}
        isLoading={update.isPending}
        disabled={!isOnline}
        onPress={isOpen ? sheet.open : () => changeStatus('open')}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        isLoading={update.isPending}
        disabled={!isOnline}
        onConfirm={() => changeStatus('closed')}>
        {hasPendingEntries && (
          <Banner tone="warning" message={t('pendingEntries')} />
        )}
      </ConfirmSheet>
    </>
  );
}
