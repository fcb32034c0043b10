import {buildSchedule} from '../../fake-api/records/calendar';
import {defineRequestScenes, defineScene, type SceneContext} from '../scene';

async function openSettings({launchApp, phone}: SceneContext) {
  await launchApp();
  await phone.openScreen('ScheduleSettings');
}

defineScene('schedule', openSettings);

defineScene('schedule-overlap', async context => {
  const {page, phone} = context;
  await openSettings(context);
  await page.getByRole('button', {name: ': 16:00'}).tap();
  await phone.pickDateTime('12:00');
});

defineScene('schedule-new-lawyer', async context => {
  context.account.schedule = buildSchedule();
  await openSettings(context);
});

defineScene('schedule-copy', async context => {
  const {page, t} = context;
  await openSettings(context);
  await page.getByRole('button', {name: t('schedule:copy.open')}).tap();
});

defineScene('schedule-time-zone', async context => {
  const {page, t} = context;
  await openSettings(context);
  await page.getByRole('button', {name: t('schedule:timeZone')}).tap();
});

defineRequestScenes('schedule', 'GET /schedule', openSettings);

defineScene('schedule-limits', async ({account, launchApp, phone}) => {
  Object.assign(account.schedule, {
    minimumNoticeMinutes: 120,
    bufferMinutes: 15,
  });
  await launchApp();
  await phone.openScreen('BookingLimits');
});
