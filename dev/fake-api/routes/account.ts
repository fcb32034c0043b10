import type {
  DeletionRequest,
  PasswordChange,
  SessionPage,
} from '../../../src/api/generated/client';
import {FakeApiError} from '../errors';
import {buildSession} from '../records/sessions';
import {findRecord, type FakeRequest, type FakeRoutes} from '../routing';

// Jest and browsers have this global, which React Native's types omit.
declare const TextEncoder: new () => {
  encode(text: string): Uint8Array<ArrayBuffer>;
};

export const recoveryRoutes = {
  'POST /auth/recover': (): void => {},
} satisfies FakeRoutes;

export const accountRoutes = {
  'GET /me/sessions': ({account, session}: FakeRequest): SessionPage => ({
    nextCursor: null,
    items: [
      buildSession({id: session.id, isCurrent: true}),
      ...account.otherSessions,
    ],
  }),

  'DELETE /me/sessions/{id}': ({account, params}: FakeRequest): void => {
    const revokedSession = findRecord(account.otherSessions, params.id);
    account.otherSessions = account.otherSessions.filter(
      session => session !== revokedSession,
    );
  },

  'POST /me/password': ({account, body}: FakeRequest<PasswordChange>): void => {
    if (body.currentPassword !== account.password) {
      throw new FakeApiError({
        code: 'validation_failed',
        fieldErrors: [{field: 'currentPassword', code: 'incorrect_password'}],
      });
    }
    account.password = body.newPassword;
    account.otherSessions = [];
  },

  'GET /me/export': ({account}: FakeRequest): ArrayBuffer => {
    const {password, ...records} = account;
    return new TextEncoder().encode(JSON.stringify(records)).buffer;
  },

  'POST /me/deletion-request': ({
    account,
    sessions,
    now,
    body,
  }: FakeRequest<DeletionRequest | undefined>): void => {
    const isApproved = account.profile.approvalStatus === 'approved';
    const cancelsConflicts = !isApproved && body?.cancelsFutureAppointments;
    const conflicts = account.appointments.filter(
      ({status, startsAt}) => status === 'pending' && new Date(startsAt) > now,
    );
    if (conflicts.length > 0 && !cancelsConflicts) {
      throw new FakeApiError({
        code: 'future_appointments_exist',
        conflicts: isApproved ? conflicts : undefined,
      });
    }
    sessions.revokeSessions(session => session.account === account);
  },
} satisfies FakeRoutes;
