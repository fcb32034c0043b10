import {
  buildAppointment,
  buildAppointmentClient,
} from '../../fake-api/records/appointments';
import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

function addOverdueAppointment({account}: SceneContext): string {
  const appointment = buildAppointment({
    startsAt: '2027-02-08T00:00:00Z',
    client: buildAppointmentClient({fullName: 'Héctor Salgado Mora'}),
  });
  account.appointments.push(appointment);
  return appointment.id;
}

async function swipeAppointment(
  {launchApp, page, phone}: SceneContext,
  appointmentId: string,
  direction: 'left' | 'right',
): Promise<void> {
  await launchApp();
  await phone.swipeRow(
    page.getByTestId(`appointment-${appointmentId}`),
    direction,
  );
}

async function openCancelSheet(scene: SceneContext): Promise<void> {
  const {account, page, t} = scene;
  await swipeAppointment(scene, account.appointments[1].id, 'left');
  await page
    .getByRole('button', {name: t('appointments:cancel.swipeAction')})
    .tap();
}

defineScene('appointments-pending', ({launchApp}) => launchApp());

for (const status of ['completed', 'canceled'] as const) {
  defineScene(`appointments-${status}`, async ({launchApp, page, t}) => {
    await launchApp();
    await page
      .getByRole('tab', {name: t(`appointments:list.segments.${status}`)})
      .tap();
  });
}

defineScene('appointments-empty', async ({account, launchApp}) => {
  account.appointments = [];
  await launchApp();
});

defineScene('appointments-no-hours', async ({account, launchApp, phone}) => {
  account.appointments = [];
  account.schedule.rules = [];
  await phone.setSetting('isNotificationPermissionDenied', true);
  await launchApp();
});

defineRequestScenes('appointments', 'GET /appointments', ({launchApp}) =>
  launchApp(),
);

defineOfflineScene('appointments', ({launchApp}) => launchApp());

defineScene('appointments-swipe-left', scene =>
  swipeAppointment(scene, scene.account.appointments[1].id, 'left'),
);

defineScene('appointments-swipe-right', scene =>
  swipeAppointment(scene, addOverdueAppointment(scene), 'right'),
);

defineScene('appointments-complete-sheet', async scene => {
  const {page, t} = scene;
  await swipeAppointment(scene, addOverdueAppointment(scene), 'right');
  await page
    .getByRole('button', {name: t('appointments:complete.swipeAction')})
    .tap();
});

defineScene('appointments-cancel-sheet', async scene => {
  await openCancelSheet(scene);
  await scene.page.getByRole('radio').first().tap();
});

defineScene('appointments-cancel-sheet-invalid', async scene => {
  const {page, t} = scene;
  await openCancelSheet(scene);
  await page.getByRole('textbox').fill('No');
  await page.getByRole('button', {name: t('appointments:cancel.submit')}).tap();
});

defineScene('appointments-cancel-sheet-conflict', async scene => {
  const {api, page, t} = scene;
  api.failAlways('POST /appointments/{id}/cancel', 'version_conflict');
  await openCancelSheet(scene);
  await page.getByRole('radio').first().tap();
  await page.getByRole('button', {name: t('appointments:cancel.submit')}).tap();
});
