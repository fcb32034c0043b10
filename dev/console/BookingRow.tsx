import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {
  acceptProposal,
  cancelDirectoryAppointment,
  declineProposal,
  type DirectoryAppointment,
} from '../../src/api/generated/client';
import {formatCentavos} from '../../src/utils/money';
import {joinDetails} from '../../src/utils/text';
import {ActionForm} from './controls';
import {formatInstant, MODE_LABELS} from './labels';
import {lawyersQuery} from './lawyersQuery';

export function BookingRow({
  appointment,
}: {
  appointment: DirectoryAppointment;
}): ReactNode {
  const {data: lawyers} = useQuery({...lawyersQuery, refetchInterval: false});
  const lawyer = lawyers?.find(({id}) => id === appointment.lawyerId);
  const {status, proposal} = appointment;
  if (!lawyer) {
    return null;
  }
  return (
    <li>
      <div>
        <strong>{formatInstant(appointment.startsAt, lawyer.timezone)}</strong>{' '}
        <span className={`tag ${status}`}>{status}</span>
        <p>
          {joinDetails(
            lawyer.fullName,
            MODE_LABELS[appointment.mode],
            formatCentavos(appointment.feeCentavos),
            appointment.cancelReason,
          )}
        </p>
      </div>
      {status === 'pending' && (
        <ActionForm
          onSubmit={({reason}) =>
            cancelDirectoryAppointment(appointment.id, {reason})
          }>
          <input
            name="reason"
            aria-label="Cancellation reason"
            placeholder="Reason (optional)"
          />
          <button className="danger">Cancel</button>
        </ActionForm>
      )}
      {proposal && (
        <div className="notice">
          <p>
            <strong>
              The lawyer proposes{' '}
              {formatInstant(proposal.proposedStartsAt, lawyer.timezone)}.
            </strong>{' '}
            {proposal.message}
          </p>
          <ActionForm onSubmit={() => acceptProposal(proposal.id)}>
            <button>Accept</button>
          </ActionForm>
          <ActionForm onSubmit={() => declineProposal(proposal.id)}>
            <button>Decline</button>
          </ActionForm>
        </div>
      )}
    </li>
  );
}
