import type {Profile, ProfileUpdate} from '../../../src/api/generated/client';
import {generateId} from '../ids';
import {incrementVersion, type FakeRequest, type FakeRoutes} from '../routing';

export const profileRoutes = {
  'GET /me': ({account}: FakeRequest): Profile => account.profile,

  'PATCH /me': ({account, body}: FakeRequest<ProfileUpdate>): Profile => {
    const {version, ...changes} = body;
    incrementVersion(account.profile, version);
    return Object.assign(account.profile, changes);
  },

  'POST /me/photo': ({account}: FakeRequest): Profile =>
    Object.assign(account.profile, {photoUrl: `/photos/${generateId()}`}),

  'DELETE /me/photo': ({account}: FakeRequest): Profile =>
    Object.assign(account.profile, {photoUrl: null}),
} satisfies FakeRoutes;
