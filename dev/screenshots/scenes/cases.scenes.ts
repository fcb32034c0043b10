import {getLitigatedCase, openCaseScreen, tapButton} from '../caseScenes';
import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

async function openCaseList({launchApp, phone}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('Home', {screen: 'Cases'});
}

async function typeNotes(scene: SceneContext): Promise<void> {
  await openCaseScreen(scene, 'CaseDetail');
  await tapButton(scene, scene.t('cases:notes.edit'));
  await scene.page
    .getByRole('textbox')
    .fill(
      `${getLitigatedCase(scene).notes}\n\nCitar a dos testigos del turno matutino.`,
    );
}

defineScene('cases-list', openCaseList);

defineScene('cases-empty', async scene => {
  Object.assign(scene.account, {
    cases: [],
    hearings: [],
    deadlines: [],
    appointments: [],
  });
  await openCaseList(scene);
});

defineRequestScenes('cases', 'GET /cases', openCaseList);

defineOfflineScene('cases', openCaseList);

defineScene('cases-no-match', async scene => {
  await openCaseList(scene);
  await scene.page.getByRole('searchbox').fill('compraventa');
});

defineScene('case-detail', scene => openCaseScreen(scene, 'CaseDetail'));

defineScene('case-detail-end', async scene => {
  await openCaseScreen(scene, 'CaseDetail');
  await scene.page.getByText('Anticipo').waitFor();
  await scene.page
    .getByRole('button', {name: scene.t('cases:statusChange.close')})
    .scrollIntoViewIfNeeded();
});

defineScene('case-detail-closed', async ({account, launchApp, phone}) => {
  const [{id}] = account.cases.filter(({status}) => status === 'closed');
  await launchApp();
  await phone.openScreen('CaseDetail', {caseId: id});
});

defineScene('case-detail-conflict-of-interest', async scene => {
  getLitigatedCase(scene).opposingParty = scene.account.clients[0].fullName;
  await openCaseScreen(scene, 'CaseDetail');
});

defineScene('case-detail-long-text', async scene => {
  const {id} = Object.assign(getLitigatedCase(scene), {
    title:
      'Amparo indirecto contra la omisión de dictar sentencia en el juicio ordinario laboral por despido injustificado',
    court:
      'Juzgado Quinto de Distrito en Materia de Trabajo en la Ciudad de México',
    notes: 'Se requirió el informe justificado a la autoridad.\n'.repeat(12),
  });
  await scene.launchApp();
  await scene.phone.openScreen('CaseDetail', {caseId: id});
  await scene.page
    .getByText(scene.t('cases:notes.expand'))
    .scrollIntoViewIfNeeded();
});

defineOfflineScene('case-detail', scene => openCaseScreen(scene, 'CaseDetail'));

defineRequestScenes('case-detail', 'GET /cases/{id}', scene =>
  openCaseScreen(scene, 'CaseDetail'),
);

defineScene('case-add-sheet', async scene => {
  await openCaseScreen(scene, 'CaseDetail');
  await tapButton(scene, scene.t('actions.add'));
});

defineScene('case-close-sheet', async scene => {
  await openCaseScreen(scene, 'CaseDetail');
  await tapButton(scene, scene.t('cases:statusChange.close'));
});

defineScene('case-history', scene => openCaseScreen(scene, 'CaseHistory'));

defineRequestScenes('case-history', 'GET /cases/{id}', scene =>
  openCaseScreen(scene, 'CaseHistory'),
);

defineScene('case-edit', scene => openCaseScreen(scene, 'EditCase'));

defineScene('case-new', async ({account, launchApp, phone}) => {
  await launchApp();
  await phone.openScreen('NewCase', {clientId: account.clients[0].id});
});

defineScene('case-notes', typeNotes);

defineScene('case-notes-draft', async scene => {
  await typeNotes(scene);
  await tapButton(scene, scene.t('actions.back'));
  await scene.page
    .getByText(scene.t('cases:notes.resumeDraft'))
    .scrollIntoViewIfNeeded();
});

defineScene('case-notes-conflict', async scene => {
  await typeNotes(scene);
  const caseFile = getLitigatedCase(scene);
  caseFile.version += 1;
  caseFile.notes += '\n\nLa empresa ofrece un convenio por 90 días de salario.';
  await tapButton(scene, scene.t('cases:notes.submit'));
});
