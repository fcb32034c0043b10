import {findSeedCase} from '../../fake-api/seeds/cases';
import {getLitigatedCase} from '../caseScenes';
import {defineScene, type SceneContext} from '../scene';

async function openClientList({launchApp, phone}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('ClientList');
}

defineScene('clients-list', openClientList);

defineScene('clients-empty', async scene => {
  scene.account.clients = [];
  await openClientList(scene);
});

defineScene('client-detail', async scene => {
  const {clientId} = getLitigatedCase(scene);
  await scene.launchApp();
  await scene.phone.openScreen('ClientDetail', {clientId});
});

defineScene('client-detail-blocked', async ({account, launchApp, phone}) => {
  const {client} = findSeedCase(account, 'Renta de local');
  client.isBlocked = true;
  await launchApp();
  await phone.openScreen('ClientDetail', {clientId: client.id});
});

defineScene('client-edit', async scene => {
  const {clientId} = getLitigatedCase(scene);
  await scene.launchApp();
  await scene.phone.openScreen('EditClient', {clientId});
});
