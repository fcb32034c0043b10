import {addDays, getLocalDate} from '../../../src/utils/dates';
import type {FakeAccount} from '../account';
import {buildPayment} from '../records/payments';
import {getTargetFields} from '../routes/payments';

const UNPAID_APPOINTMENT_COUNT = 2;
const ADVANCE_CENTAVOS = 800_000;

/** Adds an advance to each case with an agreed fee, and pays all other appointments but two. */
export function addSeedPayments(account: FakeAccount, now: Date): void {
  const {timezone} = account.profile;
  const casesWithFee = account.cases.filter(
    ({agreedFeeCentavos}) => agreedFeeCentavos !== null,
  );
  const appointments = account.appointments.filter(
    ({status, caseId}) =>
      status === 'completed' && !casesWithFee.some(({id}) => id === caseId),
  );

  account.unpaidAppointmentIds = appointments
    .slice(0, UNPAID_APPOINTMENT_COUNT)
    .map(({id}) => id);
  account.payments = [
    ...casesWithFee.map(({id}) =>
      buildPayment({
        ...getTargetFields(account, {caseId: id}),
        paidOn: addDays(getLocalDate(now.getTime(), timezone), -3),
        amountCentavos: ADVANCE_CENTAVOS,
        reference: 'Anticipo',
      }),
    ),
    ...appointments
      .slice(UNPAID_APPOINTMENT_COUNT)
      .map(({id, endsAt, feeCentavos, mode}) =>
        buildPayment({
          ...getTargetFields(account, {appointmentId: id}),
          paidOn: getLocalDate(endsAt, timezone),
          amountCentavos: feeCentavos,
          method: mode === 'video' ? 'transfer' : 'cash',
        }),
      ),
  ];
}
