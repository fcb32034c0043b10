import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ClientSummary} from '../../api/generated/client';
import {flattenPages} from '../../api/pagination';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {SearchField} from '../../components/SearchField';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useClientList} from '../../hooks/clients';
import {spacing} from '../../theme';
import {formatNationalPhone} from '../../utils/phone';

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
  const query = useClientList(searchText);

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
      <PagedList
        query={query}
        rows={flattenPages(query.data)}
        hasRowGap={false}
        renderItem={({item: client}) => (
          <ListRow
            leading={<Avatar name={client.fullName} />}
            title={client.fullName}
            subtitle={
              client.phone ? formatNationalPhone(client.phone) : client.email
            }
            hasChevron={false}
            onPress={() => onSelect(client)}
          />
        )}
        skeleton={<ListSkeleton leading="avatar" />}
        errorTitle={t('picker.errorTitle')}
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            title={t(searchText ? 'picker.noMatchTitle' : 'picker.emptyTitle')}
            message={t('picker.emptyMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.md, paddingHorizontal: spacing.lg},
});
