import {defineRequestScenes, defineScene, type SceneContext} from '../scene';

async function openProposal({account, launchApp, phone}: SceneContext) {
  await launchApp();
  await phone.openScreen('ProposeReschedule', {
    appointmentId: account.appointments[1].id,
  });
}

defineScene('proposal', async context => {
  const {page} = context;
  await openProposal(context);
  await page
    .getByRole('textbox')
    .fill('Me fijaron una audiencia. ¿Le queda bien el jueves?');
  await page.getByRole('tab', {name: ' 11,'}).first().tap();
  await page.getByRole('radio', {name: '11:00'}).tap();
});

defineScene('proposal-no-slots', async context => {
  context.account.slots = [];
  await openProposal(context);
});

defineRequestScenes('proposal', 'GET /availability', openProposal);
