import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {IncomeRange, PaymentTarget} from './money';

export type HomeTabParamList = {
  Appointments: undefined;
  Availability: undefined;
  Cases: undefined;
  Income: undefined;
  Profile: undefined;
};

/** Params are ids or RFC 3339 strings, never records: a screen reads its record from the cache. */
export type AppStackParamList = {
  SignIn: undefined;
  RecoverPassword: {email?: string} | undefined;
  ProfileLoading: undefined;
  NotApproved: undefined;

  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  NotificationList: undefined;
  ReminderSettings: undefined;

  AppointmentDetail: {appointmentId: string};
  ProposeReschedule: {appointmentId: string};
  MoveAppointment: {appointmentId: string};
  ReportClient: {appointmentId: string};
  NewAppointment:
    {clientId?: string; caseId?: string; startsAt?: string} | undefined;

  ScheduleSettings: undefined;
  BookingLimits: undefined;
  BlockTime: {startsAt?: string; endsAt?: string} | undefined;
  BlockList: undefined;
  HolidayList: undefined;
  CalendarFeed: undefined;

  IncomeMonth: {month: string};
  PaymentList: IncomeRange;
  DebtList: undefined;
  RecordPayment: PaymentTarget;
  EditPayment: {paymentId: string};

  CaseDetail: {caseId: string};
  NewCase: {clientId?: string} | undefined;
  EditCase: {caseId: string};
  CaseNotes: {caseId: string};
  CaseHistory: {caseId: string};

  ClientList: undefined;
  ClientDetail: {clientId: string};
  EditClient: {clientId: string};
  ClientHistory: {clientId: string};

  Agenda: undefined;
  HearingDetail: {hearingId: string};
  NewHearing: {caseId: string};
  EditHearing: {hearingId: string};
  AdjournHearing: {hearingId: string};
  DeadlineDetail: {deadlineId: string};
  NewDeadline: {caseId: string};
  EditDeadline: {deadlineId: string};

  EditProfile: undefined;
  Security: undefined;
  ChangePassword: undefined;
  SessionList: undefined;
  DeleteAccount: undefined;
};

export type AppScreenProps<Name extends keyof AppStackParamList> =
  NativeStackScreenProps<AppStackParamList, Name>;

export type HomeTabScreenProps<Name extends keyof HomeTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<HomeTabParamList, Name>,
    AppScreenProps<'Home'>
  >;
