import ChevronDown from 'lucide-react-native/icons/chevron-down';
import User from 'lucide-react-native/icons/user';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientSummary} from '../../api/generated/client';
import {BottomSheet} from '../../components/BottomSheet';
import {PickerField} from '../../components/form/PickerField';
import {useAdapters} from '../../context/AdaptersContext';
import {useClient} from '../../hooks/resources/clients';
import {useSheet} from '../../hooks/useSheet';
import {ClientSearchList} from './ClientSearchList';
import {NewClientSheet, type ClientDraft} from './NewClientSheet';

interface ClientPickerFieldProps {
  /** The client's id, or an empty string. */
  value: string;
  onChange: (clientId: string) => void;
  error?: string;
  /** Opens the picker on mount, which saves a tap. */
  isInitiallyOpen?: boolean;
}

/** Chooses an existing client or creates one. */
export function ClientPickerField({
  value,
  onChange,
  error,
  isInitiallyOpen,
}: ClientPickerFieldProps): ReactNode {
  const {t} = useTranslation('clients', {keyPrefix: 'picker'});
  const {generateUuid} = useAdapters();
  const searchSheet = useSheet(isInitiallyOpen);
  const creationSheet = useSheet();
  const [draft, setDraft] = useState<ClientDraft>();
  // The picked name shows while the client's detail loads.
  const [pickedClient, setPickedClient] = useState<ClientSummary>();
  const client = useClient(value).data ?? pickedClient;

  function selectClient(selectedClient: ClientSummary): void {
    searchSheet.close();
    creationSheet.close();
    setPickedClient(selectedClient);
    onChange(selectedClient.id);
  }

  function startCreation(searchText: string): void {
    setDraft({id: generateUuid(), searchText});
    searchSheet.close();
    creationSheet.open();
  }

  return (
    <>
      <PickerField
        label={t('label')}
        placeholder={t('placeholder')}
        valueLabel={client?.fullName}
        icon={User}
        trailingIcon={ChevronDown}
        error={error}
        onPress={searchSheet.open}
      />
      <BottomSheet {...searchSheet.props} title={t('title')} layout="list">
        <ClientSearchList onSelect={selectClient} onCreate={startCreation} />
      </BottomSheet>
      {draft && (
        <NewClientSheet
          key={draft.id}
          {...creationSheet.props}
          draft={draft}
          onSelect={selectClient}
        />
      )}
    </>
  );
}
