import {act, screen} from '@testing-library/react-native';
import type {AxiosProgressEvent} from 'axios';
import {SETTINGS_URL} from '../../../dev/fake-adapters/links';
import {buildProfile} from '../../../dev/fake-api/records/profile';
import type {FakeEnvironmentOptions} from '../../../dev/fakeEnvironment';
import {pressButton} from '../../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../../dev/jest/renderApp';
import type {PhotoPickResult} from '../../adapters/types';

const pickedPhoto: PhotoPickResult = {
  status: 'picked',
  photo: {previewUri: 'file:///photo.jpg', file: new Blob(['jpeg'])},
};

async function openProfile(
  pickResult: PhotoPickResult,
  options?: FakeEnvironmentOptions,
) {
  const environment = await renderApp(options);
  environment.adapters.photoPicker.setResult(pickResult);
  await openScreen('Home', {screen: 'Profile'});
  return environment;
}

async function choosePhotoAction(name: string) {
  await pressButton('Change photo');
  await pressButton(name);
}

it('acceptance check 12: explains a denied photo permission and links to Settings', async () => {
  const {adapters} = await openProfile({status: 'permission_denied'});

  await choosePhotoAction('Choose from library');

  expect(
    await screen.findByText(/allow Foja to use your photos/),
  ).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(adapters.links.openedUrls).toEqual([SETTINGS_URL]);
});

it('names the camera when its permission is denied', async () => {
  await openProfile({status: 'permission_denied'});

  await choosePhotoAction('Take photo');

  expect(
    await screen.findByText(/allow Foja to use the camera/),
  ).toBeOnTheScreen();
});

it.each([
  ['Choose from library', 'library'],
  ['Take photo', 'camera'],
])('uploads and shows the photo from "%s"', async (action, source) => {
  const {account, adapters} = await openProfile(pickedPhoto);

  await choosePhotoAction(action);

  expect(await screen.findByText('Photo updated')).toBeOnTheScreen();
  expect(adapters.photoPicker.requestedSources).toEqual([source]);
  expect(
    await screen.findByTestId('avatar-photo', {includeHiddenElements: true}),
  ).toHaveProp('source', {uri: adapters.apiBaseUrl + account.profile.photoUrl});
});

it('shows the progress of the upload', async () => {
  await openProfile(pickedPhoto, {
    prepare: ({adapters, api}) => {
      api.delayResponses('POST /me/photo');
      adapters.httpTransport = config => {
        config.onUploadProgress?.({progress: 0.4} as AxiosProgressEvent);
        return api.transport(config);
      };
    },
  });

  await choosePhotoAction('Take photo');

  expect(
    await screen.findByRole('progressbar', {
      name: 'Uploading photo',
      value: {now: 40},
    }),
  ).toBeOnTheScreen();
});

it('retries a failed upload without opening the picker again', async () => {
  const {adapters, api} = await openProfile(pickedPhoto);
  api.failNext('POST /me/photo', 'server_error');
  await choosePhotoAction('Take photo');

  await pressButton('Retry');

  expect(await screen.findByText('Photo updated')).toBeOnTheScreen();
  expect(adapters.photoPicker.requestedSources).toHaveLength(1);
});

it('offers no retry for a file that the server refuses', async () => {
  const {api} = await openProfile(pickedPhoto);
  api.failNext('POST /me/photo', {
    code: 'validation_failed',
    fieldErrors: [{field: 'file', code: 'invalid_image'}],
  });

  await choosePhotoAction('Choose from library');

  expect(
    await screen.findByText(/Choose a JPEG or PNG image/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});

it.each([
  ['unsupported_type', /JPEG or PNG/],
  ['too_large', /over 2 MB/],
  ['camera_unavailable', /camera isn't available/],
] as const)(
  'explains the picker result %s and uploads nothing',
  async (status, message) => {
    const {api} = await openProfile({status});

    await choosePhotoAction('Take photo');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(api.getRequests('POST /me/photo')).toEqual([]);
  },
);

it('removes the photo', async () => {
  const {account} = await openProfile(
    {status: 'canceled'},
    {account: {profile: buildProfile({photoUrl: '/photos/1'})}},
  );

  await choosePhotoAction('Remove photo');

  expect(await screen.findByText('Photo removed')).toBeOnTheScreen();
  expect(account.profile.photoUrl).toBeNull();
});

it('disables the open sheet when the connection drops', async () => {
  const {adapters} = await openProfile(pickedPhoto);
  await pressButton('Change photo');

  await act(() => adapters.networkMonitor.setConnected(false));

  expect(
    await screen.findByRole('button', {name: 'Take photo'}),
  ).toBeDisabled();
});
