import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {flattenPages} from '../../api/pagination';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListGroup} from '../../components/ListGroup';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useBlocks} from '../../hooks/resources/blocks';
import {useSheet} from '../../hooks/useSheet';
import type {AppScreenProps} from '../../types/navigation';
import {BlockRow} from './BlockRow';
import {BlockSheet} from './BlockSheet';

export function BlockListScreen({
  navigation,
}: AppScreenProps<'BlockList'>): ReactNode {
  const {t} = useTranslation('blocks');
  const {isOnline} = useConnectivity();
  const query = useBlocks();
  const sheet = useSheet();
  const [blockId, setBlockId] = useState<string>();

  return (
    <Screen
      header={<StackHeader title={t('list.title')} />}
      footer={
        <Button
          label={t('form.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('BlockTime')}
        />
      }>
      <PagedList
        query={query}
        rows={flattenPages(query.data)}
        renderItem={({item: block}) => (
          <ListGroup>
            <BlockRow
              block={block}
              onPress={() => {
                setBlockId(block.id);
                sheet.open();
              }}
            />
          </ListGroup>
        )}
        skeleton={<ListSkeleton rowCount={3} />}
        errorTitle={t('list.errorTitle')}
        ListEmptyComponent={
          <EmptyState
            icon={CalendarOff}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
      {blockId && <BlockSheet {...sheet.props} blockId={blockId} />}
    </Screen>
  );
}
