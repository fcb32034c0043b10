import type {FakeRoutes} from '../routing';

export const healthRoutes = {
  'GET /health': (): void => {},
} satisfies FakeRoutes;
