import {addMinutes} from '../../../src/utils/dates';
import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

/** Indexes into the seeded appointments. */
const SEED_INDEXES = {
  'in-person': 0,
  video: 1,
  proposal: 2,
  canceled: 6,
  'no-show': 7,
  completed: 8,
};

async function openDetail(
  {account, launchApp, phone}: SceneContext,
  seedIndex = 0,
): Promise<void> {
  await launchApp();
  await phone.openScreen('AppointmentDetail', {
    appointmentId: account.appointments[seedIndex].id,
  });
}

for (const [name, seedIndex] of Object.entries(SEED_INDEXES)) {
  defineScene(`appointment-detail-${name}`, scene =>
    openDetail(scene, seedIndex),
  );
}

const buttonKeysByScene = {
  menu: 'actions.moreOptions',
  'not-started': 'appointments:complete.action',
  'withdraw-sheet': 'appointments:proposal.withdraw',
  'location-sheet': 'appointments:location.in_person.title',
} as const;

for (const [name, buttonKey] of Object.entries(buttonKeysByScene)) {
  defineScene(`appointment-detail-${name}`, async scene => {
    await openDetail(scene, SEED_INDEXES.proposal);
    await scene.page.getByRole('button', {name: scene.t(buttonKey)}).tap();
  });
}

defineScene('appointment-detail-no-show-sheet', async scene => {
  const {account, page, t} = scene;
  const startsAt = '2027-02-08T00:00:00Z';
  Object.assign(account.appointments[0], {
    startsAt,
    endsAt: addMinutes(startsAt, 60),
  });
  await openDetail(scene);
  await page.getByRole('button', {name: t('appointments:noShow.action')}).tap();
});

defineScene('appointment-detail-link-case', async scene => {
  const {page, t} = scene;
  await openDetail(scene);
  await page.getByRole('button', {name: t('actions.moreOptions')}).tap();
  await page
    .getByRole('button', {name: t('appointments:case.menuAction')})
    .tap();
  await page.getByRole('radio', {name: t('appointments:case.none')}).waitFor();
});

defineScene('appointment-detail-from-list', async scene => {
  scene.api.delayResponses('GET /appointments/{id}');
  await openDetail(scene);
});

defineRequestScenes('appointment-detail', 'GET /appointments/{id}', scene =>
  openDetail(scene, SEED_INDEXES.completed),
);

defineOfflineScene('appointment-detail', openDetail);
