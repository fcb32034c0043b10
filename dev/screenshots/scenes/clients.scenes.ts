import {findSeedCase} from '../../fake-api/seeds/cases';
import {getLitigatedCase} from '../caseScenes';
import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

async function openClientList({launchApp, phone}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('ClientList');
}

async function openClientScreen(
  scene: SceneContext,
  screenName: 'ClientDetail' | 'EditClient' | 'ClientHistory',
): Promise<void> {
  const {clientId} = getLitigatedCase(scene);
  await scene.launchApp();
  await scene.phone.openScreen(screenName, {clientId});
}

defineScene('clients-list', openClientList);

defineRequestScenes('clients', 'GET /clients', openClientList);

defineScene('clients-offline-uncached', async ({launchApp, phone}) => {
  await launchApp();
  await phone.setSetting('isOffline', true);
  await phone.openScreen('ClientList');
});

defineScene('clients-no-match', async scene => {
  await openClientList(scene);
  await scene.page.getByRole('searchbox').fill('Zaldívar');
});

defineScene('clients-empty', async scene => {
  scene.account.clients = [];
  await openClientList(scene);
});

defineScene('client-detail', scene => openClientScreen(scene, 'ClientDetail'));

defineRequestScenes('client-detail', 'GET /clients/{id}', scene =>
  openClientScreen(scene, 'ClientDetail'),
);

defineOfflineScene('client-detail', scene =>
  openClientScreen(scene, 'ClientDetail'),
);

defineScene('client-detail-blocked', async ({account, launchApp, phone}) => {
  const {client} = findSeedCase(account, 'Renta de local');
  client.isBlocked = true;
  await launchApp();
  await phone.openScreen('ClientDetail', {clientId: client.id});
});

defineScene('client-edit', scene => openClientScreen(scene, 'EditClient'));

defineScene('client-history', scene =>
  openClientScreen(scene, 'ClientHistory'),
);
