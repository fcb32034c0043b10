import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionHeader} from '../../components/SectionHeader';
import type {AgendaEntry} from './agendaEntries';
import {AgendaEntryGroup} from './AgendaEntryGroup';

interface HistorySectionProps {
  entries: AgendaEntry[];
  onShowAll: () => void;
}

const PREVIEW_ROW_COUNT = 3;

/** The latest past entries of a case or a client. */
export function HistorySection({
  entries,
  onShowAll,
}: HistorySectionProps): ReactNode {
  const {t} = useTranslation('agenda');

  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('history.title')}
        action={
          entries.length > PREVIEW_ROW_COUNT
            ? {label: t('showAll'), onPress: onShowAll}
            : undefined
        }
      />
      <AgendaEntryGroup entries={entries.slice(0, PREVIEW_ROW_COUNT)} />
    </>
  );
}
