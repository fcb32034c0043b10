import {buildDeadline, buildHearing} from '../../fake-api/records/agenda';
import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

function addItemsDueToday({account}: SceneContext): void {
  const [firstCase, secondCase] = account.cases;
  account.hearings.push(
    buildHearing(firstCase, {
      title: 'Desahogo de pruebas',
      startsAt: '2027-02-08T19:30:00Z',
    }),
  );
  account.deadlines.push(
    buildDeadline(secondCase, {
      title: 'Exhibir el pagaré',
      dueDate: '2027-02-05',
    }),
  );
}

async function openAgenda({launchApp, phone}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('Agenda');
}

defineScene('agenda-today', async scene => {
  addItemsDueToday(scene);
  await scene.launchApp();
});

defineScene('agenda-list', async scene => {
  addItemsDueToday(scene);
  await openAgenda(scene);
});

defineScene('agenda-empty', async scene => {
  Object.assign(scene.account, {hearings: [], deadlines: []});
  await openAgenda(scene);
});

defineRequestScenes('agenda', 'GET /agenda', openAgenda);

defineOfflineScene('agenda', openAgenda);
