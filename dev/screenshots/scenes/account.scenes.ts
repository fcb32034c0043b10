import {buildSession} from '../../fake-api/records/sessions';
import {defineRequestScenes, defineScene, type SceneContext} from '../scene';

async function openRecovery(
  {launchApp, phone}: SceneContext,
  email: string,
): Promise<void> {
  await launchApp({isSignedIn: false});
  await phone.openScreen('RecoverPassword', {email});
}

async function submitRecovery({page, t}: SceneContext): Promise<void> {
  await page.getByRole('button', {name: t('account:recovery.submit')}).tap();
}

async function openScreen(
  {launchApp, phone}: SceneContext,
  name: 'Security' | 'ChangePassword' | 'SessionList' | 'DeleteAccount',
): Promise<void> {
  await launchApp();
  await phone.openScreen(name);
}

async function openSessions(context: SceneContext): Promise<void> {
  context.account.otherSessions = [
    buildSession({
      deviceName: 'Google Pixel 9',
      lastUsedAt: '2027-02-08T01:10:00Z',
    }),
    buildSession({deviceName: null}),
  ];
  await openScreen(context, 'SessionList');
}

async function openDeletionSheet(context: SceneContext): Promise<void> {
  await openScreen(context, 'DeleteAccount');
  await context.page
    .getByRole('button', {name: context.t('account:deletion.submit')})
    .tap();
}

defineScene('account-recovery', context => openRecovery(context, ''));

defineScene('account-recovery-invalid', async context => {
  await openRecovery(context, 'ana.robles@');
  await submitRecovery(context);
});

defineScene('account-recovery-offline', async context => {
  await openRecovery(context, context.account.profile.email);
  await context.phone.setSetting('isOffline', true);
  await submitRecovery(context);
});

defineScene('account-recovery-sent', async context => {
  await openRecovery(context, context.account.profile.email);
  await submitRecovery(context);
});

defineScene('account-security', context => openScreen(context, 'Security'));

defineScene('account-locked', async context => {
  const {page, phone, t} = context;
  await openScreen(context, 'Security');
  await page.getByRole('switch').check();
  await page.evaluate(() =>
    window.phone.fakes.biometrics.setAuthenticationResult(false),
  );
  await phone.setAppVisibility('background');
  await page.clock.setSystemTime('2027-02-08T16:00:00Z');
  await phone.setAppVisibility('active');
  await page.getByText(t('account:lock.failed')).waitFor();
});

defineScene('account-password', context =>
  openScreen(context, 'ChangePassword'),
);

defineScene('account-password-errors', async context => {
  const {page, t} = context;
  await openScreen(context, 'ChangePassword');
  await page.getByLabel(t('account:password.new'), {exact: true}).fill('corta');
  await page.getByRole('button', {name: t('account:password.submit')}).tap();
});

defineScene('account-sessions', openSessions);

defineScene('account-sessions-revoke', async context => {
  await openSessions(context);
  await context.page.getByRole('button', {name: 'Pixel'}).tap();
});

defineScene('account-sessions-empty', context =>
  openScreen(context, 'SessionList'),
);

defineRequestScenes('account-sessions', 'GET /me/sessions', openSessions);

defineScene('account-deletion', context =>
  openScreen(context, 'DeleteAccount'),
);

defineScene('account-deletion-confirm', openDeletionSheet);

defineScene('account-deletion-refused', async context => {
  await openDeletionSheet(context);
  await context.page
    .getByRole('button', {name: context.t('account:deletion.confirm')})
    .tap();
});

defineScene(
  'account-deletion-refused-pending',
  async ({account, launchApp, page, t}) => {
    account.profile.approvalStatus = 'pending';
    await launchApp();
    await page
      .getByRole('button', {name: t('auth:notApproved.deleteAccount')})
      .tap();
    await page
      .getByRole('button', {name: t('account:deletion.submit'), exact: true})
      .tap();
    await page.getByRole('button', {name: t('account:deletion.confirm')}).tap();
  },
);
