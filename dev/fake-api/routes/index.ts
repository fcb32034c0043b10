import {authRoutes} from './auth';
import {healthRoutes} from './health';
import {notificationRoutes} from './notifications';
import {profileRoutes} from './profile';

export const publicRoutes = {
  ...authRoutes,
  ...healthRoutes,
};

/** These require an access token. */
export const lawyerRoutes = {
  ...notificationRoutes,
  ...profileRoutes,
};

export type RouteName = keyof typeof publicRoutes | keyof typeof lawyerRoutes;
