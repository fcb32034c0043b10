import {defineScene, type SceneContext} from '../scene';

function refuseNextBlock({account, api}: SceneContext) {
  api.failNext('POST /blocks', {
    code: 'block_conflict',
    conflicts: account.appointments.slice(3, 5),
  });
}

defineScene('block-time', async ({account, launchApp, phone}) => {
  const {startsAt, endsAt} = account.slots[9];
  await launchApp();
  await phone.openScreen('BlockTime', {startsAt, endsAt});
});

defineScene('block-time-conflicts', async context => {
  const {launchApp, phone, page, t} = context;
  refuseNextBlock(context);
  await launchApp();
  await phone.openScreen('BlockTime');
  await page.getByRole('button', {name: t('blocks:form.startsAt.date')}).tap();
  await phone.pickDateTime('2027-02-09');
  await page
    .getByRole('textbox', {name: t('blocks:form.reason')})
    .fill('Diligencia en Toluca');
  await page.getByRole('button', {name: t('blocks:form.submit')}).tap();
});

defineScene('block-list', async ({launchApp, phone}) => {
  await launchApp();
  await phone.openScreen('BlockList');
});

defineScene('block-list-empty', async ({account, launchApp, phone}) => {
  account.blocks = [];
  await launchApp();
  await phone.openScreen('BlockList');
});

defineScene('block-holidays', async ({launchApp, phone, page, t}) => {
  await launchApp();
  await phone.openScreen('HolidayList');
  await page
    .getByRole('button', {name: t('blocks:holidays.block')})
    .nth(1)
    .tap();
});

defineScene('block-holidays-conflicts', async context => {
  const {launchApp, phone, page, t} = context;
  refuseNextBlock(context);
  await launchApp();
  await phone.openScreen('HolidayList');
  await page
    .getByRole('button', {name: t('blocks:holidays.block')})
    .first()
    .tap();
});
