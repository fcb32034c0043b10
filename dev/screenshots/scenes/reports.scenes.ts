import {defineScene, type SceneContext} from '../scene';

async function openReport({
  account,
  launchApp,
  phone,
}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('ReportClient', {
    appointmentId: account.appointments[7].id,
  });
}

async function fillReport(scene: SceneContext, details: string): Promise<void> {
  await openReport(scene);
  await scene.page.getByRole('radio').nth(1).tap();
  await scene.page.getByRole('textbox').fill(details);
}

async function submitReport(
  scene: SceneContext,
  details: string,
): Promise<void> {
  await fillReport(scene, details);
  await scene.page
    .getByRole('button', {name: scene.t('appointments:report.submit')})
    .tap();
}

defineScene('report', openReport);

defineScene('report-invalid', scene => submitReport(scene, 'Faltó'));

defineScene('report-submitted', scene =>
  submitReport(scene, 'Faltó a tres citas sin avisar.'),
);

defineScene('report-discard-prompt', async scene => {
  await fillReport(scene, 'Faltó a tres citas');
  await scene.page.getByRole('button', {name: scene.t('actions.back')}).tap();
});
