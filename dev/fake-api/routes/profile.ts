import type {Profile} from '../../../src/api/generated/client';
import type {FakeRequest, FakeRoutes} from '../routing';

export const profileRoutes = {
  'GET /me': ({account}: FakeRequest): Profile => account.profile,
} satisfies FakeRoutes;
