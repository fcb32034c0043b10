import type {
  AppointmentDetail,
  ProposalCreate,
} from '../../../src/api/generated/client';
import {buildProposal} from '../records/appointments';
import {findRecord, type FakeRequest, type FakeRoutes} from '../routing';
import {applyAction} from './appointmentActions';

export const proposalRoutes = {
  'POST /appointments/{id}/reschedule': (
    request: FakeRequest<ProposalCreate>,
  ): AppointmentDetail => {
    const {account, params, body, now} = request;
    const {proposedStartsAt, message = null} = body;
    const proposal = buildProposal({
      proposedStartsAt,
      message,
      createdAt: now.toISOString(),
      expiresAt: findRecord(account.appointments, params.id).startsAt,
    });
    return applyAction(
      request,
      {type: 'proposal_sent', startsAt: proposedStartsAt, note: message},
      {proposal},
    );
  },
} satisfies FakeRoutes;
