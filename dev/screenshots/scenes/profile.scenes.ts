import {defineOfflineScene, defineScene, type SceneContext} from '../scene';

async function openProfile({launchApp, phone}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('Home', {screen: 'Profile'});
}

async function openPhotoSheet(context: SceneContext): Promise<void> {
  const {page, t} = context;
  await openProfile(context);
  await page.getByRole('button', {name: t('profile:photo.change')}).tap();
}

async function pickPhoto(context: SceneContext): Promise<void> {
  const {page, phone, t} = context;
  await openPhotoSheet(context);
  await phone.pickPhoto(
    page.getByRole('button', {name: t('profile:photo.library')}),
  );
}

async function openEditor({launchApp, phone}: SceneContext): Promise<void> {
  await launchApp();
  await phone.openScreen('EditProfile');
}

defineScene('profile', openProfile);

defineScene('profile-new', async context => {
  Object.assign(context.account.profile, {
    bio: '',
    practiceAreas: [],
    languages: [],
    officeAddress: null,
    videoUrl: null,
  });
  await openProfile(context);
});

defineOfflineScene('profile', openProfile);

defineScene('profile-photo-sheet', async context => {
  context.account.profile.photoUrl = '/photos/1';
  await openPhotoSheet(context);
});

defineScene('profile-photo-denied', async context => {
  const {page, phone, t} = context;
  await phone.setSetting('isPhotoPermissionDenied', true);
  await openPhotoSheet(context);
  await page.getByRole('button', {name: t('profile:photo.camera')}).tap();
  await page.getByText(t('profile:photo.permission.camera')).waitFor();
});

defineScene('profile-photo-uploading', async context => {
  context.api.delayResponses('POST /me/photo');
  await pickPhoto(context);
  await context.page.getByText(context.t('profile:photo.uploading')).waitFor();
});

defineScene('profile-photo-error', async context => {
  context.api.failAlways('POST /me/photo', 'server_error');
  await pickPhoto(context);
  await context.page.getByRole('alert').waitFor();
});

defineScene('profile-language', async context => {
  await openProfile(context);
  await context.page
    .getByRole('button', {name: context.t('profile:language.title')})
    .tap();
});

defineScene('profile-sign-out', async context => {
  await openProfile(context);
  await context.page
    .getByRole('button', {name: context.t('profile:signOut.action')})
    .tap();
});

defineScene('profile-editor', openEditor);

defineScene('profile-editor-areas', async context => {
  await openEditor(context);
  await context.page
    .getByRole('button', {name: context.t('profile:editor.practiceAreas')})
    .tap();
});

defineScene('profile-editor-error', async context => {
  const {api, page, t} = context;
  api.failAlways('PATCH /me', {
    code: 'validation_failed',
    fieldErrors: [{field: 'videoUrl', code: 'invalid_url'}],
  });
  await openEditor(context);
  await page.getByLabel(t('profile:editor.videoUrl')).fill('zoom');
  await page.getByRole('button', {name: t('actions.saveChanges')}).tap();
  await page
    .getByText(t('validation:codes.invalid_url'))
    .scrollIntoViewIfNeeded();
});
