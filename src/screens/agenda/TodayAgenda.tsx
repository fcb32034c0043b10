import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useAgenda} from '../../hooks/resources/agenda';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import {AgendaEntryRow} from './AgendaEntryRow';
import {usePendingEntries} from './usePendingEntries';

/** Older overdue deadlines collapse into one row, so that the appointments stay within reach. */
const MAX_OVERDUE_ROW_COUNT = 2;

/** Today's hearings and deadlines, and the overdue deadlines. Renders nothing when there are none. */
export function TodayAgenda({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const {t} = useTranslation('agenda');
  const navigation = useNavigation();
  const {today} = useDateFormatter();
  const entries = usePendingEntries(useAgenda().data);
  const overdueEntries = entries.filter(({date}) => date < today);
  const collapsedCount = overdueEntries.length - MAX_OVERDUE_ROW_COUNT;
  const visibleEntries = [
    ...overdueEntries.slice(-MAX_OVERDUE_ROW_COUNT),
    ...entries.filter(({date}) => date === today),
  ];
  const openAgenda = (): void => navigation.navigate('Agenda');

  if (visibleEntries.length === 0) {
    return null;
  }
  return (
    <View style={[styles.section, style]}>
      <SectionHeader
        title={t('title')}
        action={{label: t('showAll'), onPress: openAgenda}}
      />
      <ListGroup>
        {visibleEntries.map(entry => (
          <AgendaEntryRow key={entry.id} entry={entry} isCaseShown />
        ))}
        {collapsedCount > 0 && (
          <ListRow
            title={t('moreOverdue', {count: collapsedCount})}
            titleColor="danger"
            onPress={openAgenda}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: spacing.md}});
