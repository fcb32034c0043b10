import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

function refuseNextBlock({account, api}: SceneContext) {
  api.failNext('POST /blocks', {
    code: 'block_conflict',
    conflicts: account.appointments.slice(3, 5),
  });
}

async function openBlockList({launchApp, phone}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('BlockList');
}

async function openHolidayList({
  launchApp,
  phone,
}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('HolidayList');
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

defineScene('block-list', openBlockList);

defineRequestScenes('block-list', 'GET /blocks', openBlockList);

defineOfflineScene('block-list', openBlockList);

defineScene('block-list-empty', async context => {
  context.account.blocks = [];
  await openBlockList(context);
});

defineRequestScenes('block-holidays', 'GET /holidays', openHolidayList);

defineScene('block-holidays', async context => {
  const {page, t} = context;
  await openHolidayList(context);
  await page
    .getByRole('button', {name: t('blocks:holidays.block')})
    .nth(1)
    .tap();
});

defineScene('block-holidays-conflicts', async context => {
  const {page, t} = context;
  refuseNextBlock(context);
  await openHolidayList(context);
  await page
    .getByRole('button', {name: t('blocks:holidays.block')})
    .first()
    .tap();
});
