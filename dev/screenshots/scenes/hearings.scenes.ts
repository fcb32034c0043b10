import type {HearingItem} from '../../../src/api/generated/client';
import {openCaseScreen, tapButton} from '../caseScenes';
import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

async function openHearing(
  {account, launchApp, phone}: SceneContext,
  overrides?: Partial<HearingItem>,
): Promise<void> {
  const {id} = Object.assign(account.hearings[1], overrides);
  await launchApp();
  await phone.openScreen('HearingDetail', {hearingId: id});
}

defineScene('hearing-new', scene => openCaseScreen(scene, 'NewHearing'));

defineScene('hearing-new-errors', async scene => {
  await openCaseScreen(scene, 'NewHearing');
  await tapButton(scene, scene.t('hearings:create.submit'));
});

defineScene('hearing-detail', scene =>
  openHearing(scene, {adjournedFrom: '2027-02-02T16:00:00Z'}),
);

defineScene('hearing-conflicts', scene =>
  openHearing(scene, {
    startsAt: '2027-02-08T16:30:00Z',
    endsAt: '2027-02-08T18:30:00Z',
  }),
);

defineScene('hearing-adjourn', async scene => {
  await openHearing(scene);
  await tapButton(scene, scene.t('hearings:adjourn.action'));
});

defineScene('hearing-remove-sheet', async scene => {
  await openHearing(scene);
  await tapButton(scene, scene.t('hearings:remove.action'));
});

defineScene('hearing-edit', async scene => {
  await openHearing(scene);
  await tapButton(scene, scene.t('hearings:edit.title'));
});

// The cached agenda holds every upcoming hearing, so only a past one waits for its request.
defineRequestScenes('hearing-detail', 'GET /hearings/{id}', scene =>
  openHearing(scene, {
    startsAt: '2027-01-12T16:00:00Z',
    endsAt: '2027-01-12T18:00:00Z',
  }),
);

defineOfflineScene('hearing-detail', openHearing);
