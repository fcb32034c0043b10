import {useNavigation} from '@react-navigation/native';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {DividedRows} from '../../components/DividedRows';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryView} from '../../components/QueryView';
import {RadioRow} from '../../components/RadioRow';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useUpdateAppointment} from '../../hooks/resources/appointmentMutations';
import {useClient} from '../../hooks/resources/clients';
import {translateError} from '../../i18n/errorMessages';
import {joinDetails} from '../../utils/text';
import type {AppointmentSheetProps} from './useAppointmentActions';

export function LinkCaseSheet({
  appointment,
  ...sheetProps
}: AppointmentSheetProps): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'case'});
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const {client} = appointment;

  function openNewCase(): void {
    sheetProps.onClose();
    navigation.navigate('NewCase', {clientId: client.id});
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('sheetTitle')}
      subtitle={client.fullName}
      footer={
        <Button
          variant="secondary"
          icon={FolderPlus}
          label={t('newCase')}
          disabled={!isOnline}
          onPress={openNewCase}
        />
      }>
      <CaseOptions appointment={appointment} onClose={sheetProps.onClose} />
    </BottomSheet>
  );
}

/** A separate component, so that the client's cases are fetched only while the sheet is open. */
function CaseOptions({
  appointment,
  onClose,
}: Omit<AppointmentSheetProps, 'isVisible'>): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'case'});
  const {isOnline} = useConnectivity();
  const query = useClient(appointment.client.id);
  const update = useUpdateAppointment(appointment);

  function linkCase(caseId: string | null): void {
    update.mutate(
      {caseId, version: appointment.version},
      {
        onSuccess: () => {
          onClose();
          showToast(t(caseId ? 'linked' : 'unlinked'));
        },
      },
    );
  }

  function renderOption(
    caseId: string | null,
    title: string,
    subtitle?: string,
  ): ReactNode {
    return (
      <RadioRow
        key={caseId}
        title={title}
        subtitle={subtitle}
        isSelected={caseId === appointment.caseId}
        disabled={!isOnline || update.isPending}
        onPress={() => linkCase(caseId)}
      />
    );
  }

  return (
    <>
      {update.error && (
        <Banner tone="danger" message={translateError(update.error)} />
      )}
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={2} isPadded={false} />}
        errorTitle={t('errorTitle')}>
        {({cases}) => (
          <DividedRows role="radiogroup">
            {cases.map(({id, title, status, docketNumber}) =>
              renderOption(
                id,
                title,
                joinDetails(t(`status.${status}`), docketNumber),
              ),
            )}
            {renderOption(null, t('none'))}
          </DividedRows>
        )}
      </QueryView>
    </>
  );
}
