import {buildSchedule, buildSlot} from '../../fake-api/records/calendar';
import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

async function openAvailability({launchApp, phone}: SceneContext) {
  await launchApp();
  await phone.openScreen('Home', {screen: 'Availability'});
}

function closeSlotsByLimits({account}: SceneContext) {
  const reasons = {
    2: 'minimum_notice',
    4: 'buffer',
    5: 'buffer',
    9: 'buffer',
    14: 'buffer',
  } as const;
  for (const [index, closedReason] of Object.entries(reasons)) {
    const {startsAt} = account.slots[Number(index)];
    account.slots[Number(index)] = buildSlot({startsAt, closedReason});
  }
}

defineScene('availability', openAvailability);

defineScene('availability-later-day', async context => {
  await openAvailability(context);
  await context.page.getByRole('tab', {name: ' 12,'}).tap();
});

defineScene('availability-limits', async context => {
  closeSlotsByLimits(context);
  await openAvailability(context);
});

defineScene('availability-paused', async context => {
  const {account} = context;
  account.schedule.isBookingPaused = true;
  account.slots = account.slots.map(({startsAt}) =>
    buildSlot({startsAt, closedReason: 'paused'}),
  );
  await openAvailability(context);
});

defineScene('availability-empty', async context => {
  Object.assign(context.account, {
    schedule: buildSchedule(),
    slots: [],
    appointments: [],
    hearings: [],
  });
  await openAvailability(context);
});

defineRequestScenes('availability', 'GET /availability', openAvailability);

defineOfflineScene('availability', openAvailability);

defineScene('availability-menu', async context => {
  const {page, t} = context;
  await openAvailability(context);
  await page.getByRole('button', {name: t('availability:menu.title')}).tap();
});

for (const kind of ['free', 'buffer', 'blocked'] as const) {
  defineScene(`availability-${kind}-slot`, async context => {
    const {page, t} = context;
    closeSlotsByLimits(context);
    await openAvailability(context);
    await page
      .getByRole('button', {name: `, ${t(`availability:slotKinds.${kind}`)}`})
      .first()
      .tap();
  });
}
