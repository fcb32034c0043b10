import {appointmentActionRoutes} from './appointmentActions';
import {appointmentRoutes} from './appointments';
import {authRoutes} from './auth';
import {blockRoutes} from './blocks';
import {healthRoutes} from './health';
import {notificationRoutes} from './notifications';
import {profileRoutes} from './profile';
import {scheduleRoutes} from './schedule';

export const publicRoutes = {
  ...authRoutes,
  ...healthRoutes,
};

/** These require an access token. */
export const lawyerRoutes = {
  ...appointmentActionRoutes,
  ...appointmentRoutes,
  ...blockRoutes,
  ...notificationRoutes,
  ...profileRoutes,
  ...scheduleRoutes,
};

export type RouteName = keyof typeof publicRoutes | keyof typeof lawyerRoutes;
