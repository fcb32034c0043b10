import {findSeedCase} from '../../fake-api/seeds/cases';
import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

async function openPaymentForm({
  account,
  launchApp,
  phone,
  page,
  t,
}: SceneContext) {
  await launchApp();
  await phone.openScreen('AppointmentDetail', {
    appointmentId: account.unpaidAppointmentIds[0],
  });
  await page.getByRole('button', {name: t('payments:record.title')}).tap();
}

async function openPayment({account, launchApp, phone}: SceneContext) {
  await launchApp();
  await phone.openScreen('EditPayment', {paymentId: account.payments[0].id});
}

async function openCaseFees({account, launchApp, phone, page}: SceneContext) {
  const {id} = findSeedCase(account, 'Despido injustificado');
  await launchApp();
  await phone.openScreen('CaseDetail', {caseId: id});
  await page.getByText('Anticipo').scrollIntoViewIfNeeded();
}

defineScene('payment-case-fees', openCaseFees);

defineScene('payment-agreed-fee', async context => {
  const {page, t} = context;
  await openCaseFees(context);
  await page
    .getByRole('button', {
      name: t('payments:balance.collected', {paid: '$8,000.00'}),
    })
    .tap();
});

defineScene('payment-record', openPaymentForm);

defineScene('payment-appointment-fees', async context => {
  const {page, t} = context;
  await openPaymentForm(context);
  await page
    .getByRole('textbox', {name: t('payments:form.amount')})
    .fill('300');
  await page.getByRole('button', {name: t('payments:record.submit')}).tap();
  await page
    .getByRole('button', {name: t('payments:methods.cash')})
    .scrollIntoViewIfNeeded();
});

defineScene('payment-edit', openPayment);

defineRequestScenes('payment-edit', 'GET /payments/{id}', openPayment);

defineOfflineScene('payment-edit', openPayment);

defineScene('payment-remove', async context => {
  const {page, t} = context;
  await openPayment(context);
  await page.getByRole('button', {name: t('payments:remove.action')}).tap();
});
