import Users from 'lucide-react-native/icons/users';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListRenderItemInfo} from 'react-native';
import type {ClientSummary} from '../../api/generated/client';
import {flattenPages} from '../../api/pagination';
import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {JoinedCardRow} from '../../components/JoinedCardRow';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {useClientList} from '../../hooks/resources/clients';
import {formatNationalPhone} from '../../utils/phone';
import {joinDetails} from '../../utils/text';

interface ClientResultsProps {
  searchText: string;
  /** On a screen the rows form a card. A sheet is already a surface. */
  placement: 'screen' | 'sheet';
  onSelect: (client: ClientSummary) => void;
}

export function ClientResults({
  searchText,
  placement,
  onSelect,
}: ClientResultsProps): ReactNode {
  const {t} = useTranslation('clients');
  const query = useClientList(searchText);
  const clients = flattenPages(query.data);

  function renderClient({
    item: client,
    index,
  }: ListRenderItemInfo<ClientSummary>): ReactElement {
    const row = (
      <ListRow
        leading={<Avatar name={client.fullName} />}
        title={client.fullName}
        maxTitleLines={2}
        subtitle={joinDetails(
          client.phone ? formatNationalPhone(client.phone) : client.email,
          client.isBlocked && t('blocked.label'),
        )}
        hasChevron={placement === 'screen'}
        onPress={() => onSelect(client)}
      />
    );
    return placement === 'screen' ? (
      <JoinedCardRow index={index} rowCount={clients.length}>
        {row}
      </JoinedCardRow>
    ) : (
      row
    );
  }

  return (
    <PagedList
      query={query}
      rows={clients}
      hasRowGap={false}
      renderItem={renderClient}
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
  );
}
