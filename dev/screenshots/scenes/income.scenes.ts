import {defineScene, type SceneContext} from '../scene';

const NO_RECORDS = {appointments: [], cases: [], payments: []};

async function openIncome({launchApp, phone}: SceneContext) {
  await launchApp();
  await phone.openScreen('Home', {screen: 'Income'});
}

async function openPayments({launchApp, phone}: SceneContext) {
  await launchApp();
  await phone.openScreen('PaymentList', {period: 'this_month'});
}

async function openDebts({launchApp, phone}: SceneContext) {
  await launchApp();
  await phone.openScreen('DebtList');
}

for (const [name, openList] of Object.entries({
  income: openIncome,
  'income-collected': openPayments,
  'income-owed': openDebts,
})) {
  defineScene(name, openList);

  defineScene(`${name}-empty`, async context => {
    Object.assign(context.account, NO_RECORDS);
    await openList(context);
  });
}

defineScene('income-loading', async context => {
  context.api.delayResponses('GET /income');
  await openIncome(context);
});

defineScene('income-error', async context => {
  context.api.failAlways('GET /income', 'server_error');
  await openIncome(context);
});

defineScene('income-month-sheet', async context => {
  const {page, t} = context;
  await openIncome(context);
  await page.getByRole('button', {name: t('income:months.title')}).tap();
});

defineScene('income-month', async ({launchApp, phone}) => {
  await launchApp();
  await phone.openScreen('IncomeMonth', {month: '2026-12'});
});
