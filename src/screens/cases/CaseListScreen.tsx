import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useConnectivity} from '../../context/ConnectivityContext';
import {OPEN_CASES_FILTER, useCaseSearch} from '../../hooks/resources/cases';
import type {HomeTabScreenProps} from '../../types/navigation';
import {TabHeader} from '../home/TabHeader';
import {CaseCard} from './CaseCard';
import {CaseStatusFilter} from './CaseStatusFilter';
import {EmptyCaseList} from './EmptyCaseList';
import {PracticeShortcuts} from './PracticeShortcuts';

export function CaseListScreen({
  navigation,
}: HomeTabScreenProps<'Cases'>): ReactNode {
  const {t} = useTranslation('cases');
  const {isOnline} = useConnectivity();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState(OPEN_CASES_FILTER.status);
  const {query, cases, isSearching} = useCaseSearch(searchText, status);
  const openCount = query.data?.pages[0].openCount;
  const filterProps = {status, onStatusChange: setStatus};

  return (
    <Screen
      header={
        <TabHeader
          title={t('list.title')}
          subtitle={
            openCount ? t('list.openCount', {count: openCount}) : undefined
          }
          actions={
            <IconButton
              icon={Plus}
              variant="headerPrimary"
              label={t('create.title')}
              disabled={!isOnline}
              onPress={() => navigation.navigate('NewCase')}
            />
          }>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('list.search')}
          />
        </TabHeader>
      }>
      <CaseStatusFilter {...filterProps} />
      <PagedList
        testID="case-list"
        query={query}
        rows={cases}
        renderItem={({item}) => <CaseCard caseFile={item} />}
        skeleton={<ListSkeleton />}
        errorTitle={t('list.errorTitle')}
        ListHeaderComponent={isSearching ? undefined : <PracticeShortcuts />}
        ListEmptyComponent={
          query.isPlaceholderData ? (
            <ListSkeleton isPadded={false} />
          ) : (
            <EmptyCaseList {...filterProps} isSearching={isSearching} />
          )
        }
      />
    </Screen>
  );
}
