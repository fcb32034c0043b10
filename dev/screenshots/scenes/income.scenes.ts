import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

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

defineRequestScenes('income', 'GET /income', openIncome);

defineRequestScenes('income-collected', 'GET /income/payments', openPayments);

defineRequestScenes('income-owed', 'GET /income/owed', openDebts);

defineOfflineScene('income', openIncome);

defineScene('income-month-sheet', async context => {
  const {page, t} = context;
  await openIncome(context);
  await page.getByRole('button', {name: t('income:months.title')}).tap();
});

defineScene('income-month', async ({launchApp, phone}) => {
  await launchApp();
  await phone.openScreen('IncomeMonth', {month: '2026-12'});
});
