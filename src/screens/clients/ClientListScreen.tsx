import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientSummary} from '../../api/generated/client';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {StackHeader} from '../../components/StackHeader';
import {useAdapters} from '../../context/AdaptersContext';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useSheet} from '../../hooks/useSheet';
import type {AppScreenProps} from '../../types/navigation';
import {ClientResults} from './ClientResults';
import {NewClientSheet, type ClientDraft} from './NewClientSheet';

export function ClientListScreen({
  navigation,
}: AppScreenProps<'ClientList'>): ReactNode {
  const {t} = useTranslation('clients');
  const {generateUuid} = useAdapters();
  const {isOnline} = useConnectivity();
  const [searchText, setSearchText] = useState('');
  const [draft, setDraft] = useState<ClientDraft>();
  const creationSheet = useSheet();

  function startCreation(): void {
    setDraft({id: generateUuid(), searchText: searchText.trim()});
    creationSheet.open();
  }

  function openClient({id}: ClientSummary): void {
    creationSheet.close();
    navigation.navigate('ClientDetail', {clientId: id});
  }

  return (
    <Screen
      header={
        <StackHeader title={t('list.title')}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('picker.search')}
            autoCapitalize="words"
          />
        </StackHeader>
      }
      footer={
        <Button
          icon={UserPlus}
          label={t('create.title')}
          disabled={!isOnline}
          onPress={startCreation}
        />
      }>
      <ClientResults
        searchText={searchText}
        placement="screen"
        onSelect={openClient}
      />
      {draft && (
        <NewClientSheet
          key={draft.id}
          {...creationSheet.props}
          draft={draft}
          onSelect={openClient}
        />
      )}
    </Screen>
  );
}
