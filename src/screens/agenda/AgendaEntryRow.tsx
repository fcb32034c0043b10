import type {ReactNode} from 'react';
import {joinDetails} from '../../utils/text';
import {DeadlineRow} from '../deadlines/DeadlineRow';
import {HearingRow} from '../hearings/HearingRow';
import type {AgendaEntry} from './agendaEntries';
import {LinkedAppointmentRow} from './LinkedAppointmentRow';

interface AgendaEntryRowProps {
  entry: AgendaEntry;
  /** Names the case and the client of a hearing or a deadline. */
  isCaseShown?: boolean;
}

export function AgendaEntryRow({
  entry,
  isCaseShown = false,
}: AgendaEntryRowProps): ReactNode {
  if (entry.type === 'appointment') {
    return <LinkedAppointmentRow appointment={entry.record} />;
  }
  const {caseTitle, clientName} = entry.record;
  const detail = isCaseShown ? joinDetails(caseTitle, clientName) : undefined;
  return entry.type === 'hearing' ? (
    <HearingRow hearing={entry.record} detail={detail} />
  ) : (
    <DeadlineRow deadline={entry.record} detail={detail} />
  );
}
