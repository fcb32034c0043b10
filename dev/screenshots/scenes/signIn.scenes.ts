import {defineScene} from '../scene';

defineScene('sign-in', ({launchApp}) => launchApp({isSignedIn: false}));

defineScene('sign-in-wrong-password', async ({account, launchApp, page, t}) => {
  await launchApp({isSignedIn: false});
  await page.getByLabel(t('auth:signIn.email')).fill(account.profile.email);
  await page
    .getByLabel(t('auth:signIn.password'), {exact: true})
    .fill('wrong-password');
  await page.getByRole('button', {name: t('auth:signIn.submit')}).tap();
});

defineScene('sign-in-field-errors', async ({launchApp, page, t}) => {
  await launchApp({isSignedIn: false});
  await page.getByLabel(t('auth:signIn.email')).fill('ana.robles');
  await page.getByRole('button', {name: t('auth:signIn.submit')}).tap();
});

defineScene('sign-in-session-revoked', async ({api, launchApp}) => {
  api.failAlways('GET /me', 'invalid_token');
  api.failAlways('POST /auth/refresh', 'invalid_token');
  await launchApp();
});

defineScene('sign-in-profile-loading', async ({api, launchApp}) => {
  api.delayResponses('GET /me');
  await launchApp();
});

defineScene('sign-in-profile-error', async ({api, launchApp}) => {
  api.failAlways('GET /me', 'server_error');
  await launchApp();
});

defineScene('not-approved-pending', async ({account, launchApp}) => {
  account.profile.approvalStatus = 'pending';
  await launchApp();
});

defineScene('not-approved-rejected', async ({account, launchApp}) => {
  account.profile.approvalStatus = 'rejected';
  account.profile.rejectionReason =
    'La cédula profesional no coincide con el nombre que registraste.';
  await launchApp();
});
