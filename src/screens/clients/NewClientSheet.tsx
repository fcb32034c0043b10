import UserCheck from 'lucide-react-native/icons/user-check';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ClientSummary} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import type {SheetProps} from '../../components/BottomSheet';
import {FormSheet} from '../../components/FormSheet';
import {
  useClientsWithPhone,
  useCreateClient,
} from '../../hooks/resources/clients';
import {useAppForm} from '../../hooks/useAppForm';
import {ClientFields} from './ClientFields';
import {clientSchema, type ClientValues} from './clientSchema';

export interface ClientDraft {
  /** The new client's id, so that a retry creates nothing twice. */
  id: string;
  /** What the lawyer searched for. It prefills the name or the phone. */
  searchText: string;
}

interface NewClientSheetProps extends SheetProps {
  draft: ClientDraft;
  /** Receives the new client, or the existing one that the lawyer chose instead. */
  onSelect: (client: ClientSummary) => void;
}

function buildInitialValues(searchText: string): ClientValues {
  const field = /^[\d\s()+-]+$/.test(searchText) ? 'phone' : 'fullName';
  return {fullName: '', phone: '', email: '', city: '', [field]: searchText};
}

export function NewClientSheet({
  draft,
  onSelect,
  ...sheetProps
}: NewClientSheetProps): ReactNode {
  const {t} = useTranslation('clients', {keyPrefix: 'create'});
  const creation = useCreateClient();
  const form = useAppForm({
    schema: clientSchema,
    defaultValues: buildInitialValues(draft.searchText),
    onSubmit: values => creation.mutateAsync({id: draft.id, ...values}),
    onSuccess: onSelect,
  });
  const matchingClients = useClientsWithPhone(
    useWatch({control: form.control, name: 'phone'}),
  );

  return (
    <FormSheet
      {...sheetProps}
      title={t('title')}
      form={form}
      submitLabel={t('submit')}>
      <ClientFields
        form={form}
        phoneNotice={matchingClients.map(client => (
          <Banner
            key={client.id}
            tone="primary"
            icon={UserCheck}
            message={t('phoneMatch', {fullName: client.fullName})}
            action={{label: t('selectMatch'), onPress: () => onSelect(client)}}
          />
        ))}
      />
    </FormSheet>
  );
}
