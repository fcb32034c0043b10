import {accountRoutes, recoveryRoutes} from './account';
import {agendaRoutes} from './agenda';
import {appointmentActionRoutes} from './appointmentActions';
import {appointmentRoutes} from './appointments';
import {authRoutes} from './auth';
import {availabilityRoutes} from './availability';
import {balanceRoutes} from './balances';
import {blockRoutes} from './blocks';
import {calendarFeedRoutes} from './calendarFeed';
import {caseRoutes} from './cases';
import {clientRoutes} from './clients';
import {conflictOfInterestRoutes} from './conflictsOfInterest';
import {deadlineCalculatorRoutes} from './deadlineCalculator';
import {deadlineRoutes} from './deadlines';
import {healthRoutes} from './health';
import {hearingRoutes} from './hearings';
import {incomeRoutes} from './income';
import {linkedAppointmentRoutes} from './linkedAppointments';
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
  ...agendaRoutes,
  ...appointmentActionRoutes,
  ...appointmentRoutes,
  ...availabilityRoutes,
  ...balanceRoutes,
  ...blockRoutes,
  ...calendarFeedRoutes,
  ...caseRoutes,
  ...clientRoutes,
  ...conflictOfInterestRoutes,
  ...deadlineCalculatorRoutes,
  ...deadlineRoutes,
  ...hearingRoutes,
  ...incomeRoutes,
  ...linkedAppointmentRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...profileRoutes,
  ...proposalRoutes,
  ...reportRoutes,
  ...scheduleRoutes,
};

export type RouteName = keyof typeof publicRoutes | keyof typeof lawyerRoutes;
