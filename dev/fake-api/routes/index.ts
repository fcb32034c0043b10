import {accountRoutes, recoveryRoutes} from './account';
import {appointmentActionRoutes} from './appointmentActions';
import {appointmentRoutes} from './appointments';
import {authRoutes} from './auth';
import {availabilityRoutes} from './availability';
import {balanceRoutes} from './balances';
import {blockRoutes} from './blocks';
import {calendarFeedRoutes} from './calendarFeed';
import {clientRoutes} from './clients';
import {healthRoutes} from './health';
import {incomeRoutes} from './income';
import {notificationRoutes} from './notifications';
import {paymentRoutes} from './payments';
import {profileRoutes} from './profile';
import {proposalRoutes} from './proposals';
import {reportRoutes} from './reports';
import {scheduleRoutes} from './schedule';

export const publicRoutes = {
  ...authRoutes,
  ...healthRoutes,
  ...recoveryRoutes,
};

/** These require an access token. */
export const lawyerRoutes = {
  ...accountRoutes,
  ...appointmentActionRoutes,
  ...appointmentRoutes,
  ...availabilityRoutes,
  ...balanceRoutes,
  ...blockRoutes,
  ...calendarFeedRoutes,
  ...clientRoutes,
  ...incomeRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...profileRoutes,
  ...proposalRoutes,
  ...reportRoutes,
  ...scheduleRoutes,
};

export type RouteName = keyof typeof publicRoutes | keyof typeof lawyerRoutes;
