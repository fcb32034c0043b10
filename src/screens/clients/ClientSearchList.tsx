import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ClientSummary} from '../../api/generated/client';
import {Button} from '../../components/Button';
import {SearchField} from '../../components/SearchField';
import {useConnectivity} from '../../context/ConnectivityContext';
import {spacing} from '../../theme';
import {ClientResults} from './ClientResults';

interface ClientSearchListProps {
  onSelect: (client: ClientSummary) => void;
  onCreate: (searchText: string) => void;
}

export function ClientSearchList({
  onSelect,
  onCreate,
}: ClientSearchListProps): ReactNode {
  const {t} = useTranslation('clients');
  const {isOnline} = useConnectivity();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('picker.search')}
          autoCapitalize="words"
        />
        <Button
          variant="secondary"
          size="compact"
          icon={UserPlus}
          label={t('create.title')}
          disabled={!isOnline}
          onPress={() => onCreate(searchText.trim())}
        />
      </View>
      <ClientResults
        searchText={searchText}
        placement="sheet"
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.md, paddingHorizontal: spacing.lg},
});
