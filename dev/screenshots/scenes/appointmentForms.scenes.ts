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
