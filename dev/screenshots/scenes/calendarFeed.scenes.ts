import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

async function openFeed({launchApp, phone}: SceneContext) {
  await launchApp();
  await phone.openScreen('CalendarFeed');
}

async function createLink(context: SceneContext) {
  const {page, t} = context;
  await openFeed(context);
  await page.getByRole('button', {name: t('calendarFeed:off.action')}).tap();
}

defineScene('calendar-feed-off', openFeed);

defineScene('calendar-feed', createLink);

defineScene('calendar-feed-revoke', async context => {
  const {page, t} = context;
  await createLink(context);
  await page.getByRole('button', {name: t('calendarFeed:revoke.action')}).tap();
});

defineRequestScenes('calendar-feed', 'GET /calendar-feed', openFeed);

defineOfflineScene('calendar-feed', createLink);
