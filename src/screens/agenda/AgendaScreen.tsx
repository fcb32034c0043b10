import Gavel from 'lucide-react-native/icons/gavel';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {JoinedCardRow} from '../../components/JoinedCardRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PullToRefresh} from '../../components/PullToRefresh';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StackHeader} from '../../components/StackHeader';
import {TimeZoneNotice} from '../../components/TimeZoneNotice';
import {useAgenda} from '../../hooks/resources/agenda';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import type {AppScreenProps} from '../../types/navigation';
import {AgendaEntryRow} from './AgendaEntryRow';
import {
  buildAgendaSections,
  OVERDUE_SECTION_KEY,
  type AgendaSection,
} from './agendaSections';
import {usePendingEntries} from './usePendingEntries';

const FILTERS = ['all', 'hearing', 'deadline'] as const;

export function AgendaScreen({
  navigation,
}: AppScreenProps<'Agenda'>): ReactNode {
  const {t} = useTranslation('agenda');
  const {today, formatDayHeading} = useDateFormatter();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useAgenda();
  const entries = usePendingEntries(query.data).filter(
    ({type}) => filter === 'all' || type === filter,
  );

  function renderSectionHeader({
    section,
  }: {
    section: AgendaSection;
  }): ReactElement {
    const heading =
      section.key === OVERDUE_SECTION_KEY
        ? {title: t('overdue')}
        : formatDayHeading(section.key);
    return (
      <View style={styles.sectionHeader}>
        <SectionHeader {...heading} />
      </View>
    );
  }

  return (
    <Screen
      header={
        <StackHeader title={t('title')}>
          <SegmentedControl
            options={FILTERS.map(value => ({
              value,
              label: t(`filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          <TimeZoneNotice color="onHeader" />
        </StackHeader>
      }>
      <QueryView
        query={query}
        skeleton={<ListSkeleton hasSectionHeader />}
        errorTitle={t('errorTitle')}>
        {() => (
          <SectionList
            key={filter}
            sections={buildAgendaSections(entries, today)}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.content}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            renderSectionHeader={renderSectionHeader}
            renderItem={({item, index, section}) => (
              <JoinedCardRow index={index} rowCount={section.data.length}>
                <AgendaEntryRow entry={item} isCaseShown />
              </JoinedCardRow>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Gavel}
                title={t(`empty.${filter}`)}
                message={t('empty.message')}
                action={{
                  label: t('empty.action'),
                  variant: 'secondary',
                  onPress: () => navigation.popTo('Home', {screen: 'Cases'}),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs},
  sectionHeader: {paddingVertical: spacing.md},
});
