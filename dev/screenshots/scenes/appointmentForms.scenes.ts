import {defineScene, type SceneContext} from '../scene';

async function openMoveForm({
  account,
  launchApp,
  phone,
}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('MoveAppointment', {
    appointmentId: account.appointments[3].id,
  });
}

defineScene('move-appointment', openMoveForm);

defineScene('move-appointment-taken', async scene => {
  const {api, page, t} = scene;
  api.failAlways('POST /appointments/{id}/move', 'slot_unavailable');
  await openMoveForm(scene);
  await page.getByRole('radio', {name: '17:00'}).tap();
  await page.getByRole('button', {name: t('appointments:move.submit')}).tap();
});

async function openClientPicker({
  launchApp,
  phone,
}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('NewAppointment', {startsAt: '2027-02-09T23:00:00Z'});
}

async function openFilledForm(scene: SceneContext): Promise<void> {
  await openClientPicker(scene);
  await scene.page.getByRole('button', {name: 'Jorge'}).tap();
}

defineScene('new-appointment', openFilledForm);

defineScene('new-appointment-client-picker', openClientPicker);

defineScene('new-appointment-no-clients', async scene => {
  scene.account.clients = [];
  await openClientPicker(scene);
});

defineScene('new-appointment-new-client', async scene => {
  const {page, t} = scene;
  await openClientPicker(scene);
  await page.getByRole('searchbox').fill('Teresa Quiñones');
  await page.getByRole('button', {name: t('clients:create.title')}).tap();
  await page
    .getByRole('textbox', {name: t('clients:form.phone')})
    .fill('56 5550 0142');
});

defineScene('new-appointment-invalid-fee', async scene => {
  const {page, t} = scene;
  await openFilledForm(scene);
  await page.getByRole('searchbox').waitFor({state: 'detached'});
  await page.getByRole('textbox').fill('100000.01');
  await page.getByRole('button', {name: t('appointments:create.submit')}).tap();
});

defineScene('new-appointment-loading', async scene => {
  scene.api.delayResponses('GET /schedule');
  await openClientPicker(scene);
});
