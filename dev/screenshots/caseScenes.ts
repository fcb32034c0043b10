import type {CaseDetail} from '../../src/api/generated/client';
import {findSeedCase} from '../fake-api/seeds/cases';
import type {SceneContext} from './scene';

/** The seeded case that has a hearing, deadlines, notes and an agreed fee. */
export function getLitigatedCase({account}: SceneContext): CaseDetail {
  return findSeedCase(account, 'Despido injustificado');
}

export async function openCaseScreen(
  scene: SceneContext,
  screenName:
    | 'CaseDetail'
    | 'EditCase'
    | 'CaseNotes'
    | 'CaseHistory'
    | 'NewHearing'
    | 'NewDeadline',
): Promise<void> {
  await scene.launchApp();
  await scene.phone.openScreen(screenName, {
    caseId: getLitigatedCase(scene).id,
  });
}

export function tapButton({page}: SceneContext, name: string): Promise<void> {
  return page.getByRole('button', {name}).last().tap();
}
