import type {es} from '../es';
import account from './account.json';
import agenda from './agenda.json';
import appointments from './appointments.json';
import auth from './auth.json';
import availability from './availability.json';
import blocks from './blocks.json';
import calendarFeed from './calendarFeed.json';
import cases from './cases.json';
import clients from './clients.json';
import common from './common.json';
import deadlines from './deadlines.json';
import errors from './errors.json';
import hearings from './hearings.json';
import income from './income.json';
import notifications from './notifications.json';
import offline from './offline.json';
import payments from './payments.json';
import profile from './profile.json';
import reschedule from './reschedule.json';
import reminders from './reminders.json';
import schedule from './schedule.json';
import validation from './validation.json';

export const en: typeof es = {
  account,
  agenda,
  appointments,
  auth,
  availability,
  blocks,
  calendarFeed,
  cases,
  clients,
  common,
  deadlines,
  errors,
  hearings,
  income,
  notifications,
  offline,
  payments,
  profile,
  reschedule,
  reminders,
  schedule,
  validation,
};
