import type {DeadlineItem} from '../../../src/api/generated/client';
import {buildDeadline} from '../../fake-api/records/agenda';
import {getLitigatedCase, openCaseScreen, tapButton} from '../caseScenes';
import {
  defineOfflineScene,
  defineRequestScenes,
  defineScene,
  type SceneContext,
} from '../scene';

const COMPLETED_DEADLINE = {
  calculation: null,
  completedAt: '2027-02-05T19:10:00Z',
};

async function openDeadline(
  scene: SceneContext,
  screenName: 'DeadlineDetail' | 'EditDeadline',
  overrides?: Partial<DeadlineItem>,
): Promise<void> {
  const deadline = buildDeadline(getLitigatedCase(scene), {
    title: 'Interponer el recurso de revisión',
    dueDate: '2027-02-16',
    calculation: {
      noticeDate: '2027-01-28',
      effectiveAfterDays: 1,
      dayCount: 10,
      calendar: 'amparo_article_19',
      nonBusinessDates: ['2027-02-01'],
    },
    ...overrides,
  });
  scene.account.deadlines.push(deadline);
  await scene.launchApp();
  await scene.phone.openScreen(screenName, {deadlineId: deadline.id});
}

async function openCalculation(scene: SceneContext): Promise<void> {
  await openDeadline(scene, 'EditDeadline');
  await tapButton(scene, scene.t('deadlines:form.reviewCalculation'));
}

async function scrollToSkippedDays({page, t}: SceneContext): Promise<void> {
  await page
    .getByText(t('deadlines:skipReasons.constitution_day'))
    .scrollIntoViewIfNeeded();
}

defineScene('deadline-new', scene => openCaseScreen(scene, 'NewDeadline'));

defineScene('deadline-new-criminal', async scene => {
  Object.assign(getLitigatedCase(scene), {practiceArea: 'criminal'});
  await openCaseScreen(scene, 'NewDeadline');
});

defineScene('deadline-edit-mismatch', scene =>
  openDeadline(scene, 'EditDeadline', {dueDate: '2027-02-15'}),
);

defineScene('deadline-calculator-empty', async scene => {
  await openCaseScreen(scene, 'NewDeadline');
  await tapButton(scene, scene.t('deadlines:form.calculate'));
});

defineScene('deadline-calculator', openCalculation);

defineScene('deadline-calculator-end', async scene => {
  await openCalculation(scene);
  await scrollToSkippedDays(scene);
});

defineScene('deadline-calculator-calendars', async scene => {
  await openCalculation(scene);
  await tapButton(scene, scene.t('deadlines:calculator.calendar'));
});

defineScene('deadline-detail', scene => openDeadline(scene, 'DeadlineDetail'));

defineScene('deadline-detail-end', async scene => {
  await openDeadline(scene, 'DeadlineDetail');
  await scrollToSkippedDays(scene);
});

defineScene('deadline-detail-completed', scene =>
  openDeadline(scene, 'DeadlineDetail', COMPLETED_DEADLINE),
);

defineRequestScenes('deadline-detail', 'GET /deadlines/{id}', scene =>
  openDeadline(scene, 'DeadlineDetail', COMPLETED_DEADLINE),
);

defineOfflineScene('deadline-detail', scene =>
  openDeadline(scene, 'DeadlineDetail'),
);
