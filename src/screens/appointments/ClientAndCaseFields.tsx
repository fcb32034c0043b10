import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {SelectField} from '../../components/form/SelectField';
import {useClient} from '../../hooks/resources/clients';
import type {AppForm} from '../../hooks/useAppForm';
import {ClientPickerField} from '../clients/ClientPickerField';
import {OpposingCasesBanner} from '../clients/OpposingCasesBanner';
import type {
  NewAppointmentOutput,
  NewAppointmentValues,
} from './newAppointmentSchema';

interface ClientAndCaseFieldsProps {
  form: AppForm<NewAppointmentValues, NewAppointmentOutput>;
}

export function ClientAndCaseFields({
  form: {control},
}: ClientAndCaseFieldsProps): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'case'});
  const {field: clientField, fieldState: clientState} = useController({
    control,
    name: 'clientId',
  });
  const {field: caseField, fieldState: caseState} = useController({
    control,
    name: 'caseId',
  });
  const {cases = [], opposingCases = []} =
    useClient(clientField.value).data ?? {};
  const openCases = cases.filter(({status}) => status === 'open');
  // Without a `caseId`, the server links the client's only open case.
  const defaultCaseId = openCases.length === 1 ? openCases[0].id : undefined;

  function selectClient(clientId: string): void {
    if (clientId !== clientField.value) {
      clientField.onChange(clientId);
      caseField.onChange(null);
    }
  }

  return (
    <Card>
      <ClientPickerField
        value={clientField.value}
        onChange={selectClient}
        error={clientState.error?.message}
        isInitiallyOpen={clientField.value === ''}
      />
      <OpposingCasesBanner cases={opposingCases} />
      {cases.length > 0 && (
        <SelectField
          label={t('label')}
          placeholder={t(openCases.length === 0 ? 'newCase' : 'none')}
          icon={FolderOpen}
          options={cases.map(({id, title, status}) => ({
            value: id,
            label: title,
            description: t(`status.${status}`),
          }))}
          value={caseField.value ?? defaultCaseId}
          error={caseState.error?.message}
          onChange={caseField.onChange}
        />
      )}
    </Card>
  );
}
