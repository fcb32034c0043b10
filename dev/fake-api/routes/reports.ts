import type {Report, ReportCreate} from '../../../src/api/generated/client';
import {generateId} from '../ids';
import {findRecord, type FakeRequest, type FakeRoutes} from '../routing';

export const reportRoutes = {
  'POST /appointments/{id}/report': ({
    account,
    params,
    body,
    now,
  }: FakeRequest<ReportCreate>): Report => {
    const {client} = findRecord(account.appointments, params.id);
    if (body.blocksClient) {
      findRecord(account.clients, client.id).isBlocked = true;
    }
    return {
      id: body.id ?? generateId(),
      clientId: client.id,
      appointmentId: params.id,
      reason: body.reason,
      details: body.details,
      createdAt: now.toISOString(),
    };
  },
} satisfies FakeRoutes;
