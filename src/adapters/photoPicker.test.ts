import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {request, RESULTS} from 'react-native-permissions';
import {photoPicker} from './photoPicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const resizedImage = {
  uri: 'file:///cache/resized',
  path: '/cache/resized',
  name: 'resized',
  width: 512,
  height: 683,
  size: 80_000,
};

function selectImage(type: string): void {
  const response = {assets: [{uri: 'file:///cache/original', type}]};
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  jest.mocked(launchCamera).mockResolvedValue(response);
}

beforeEach(() => {
  selectImage('image/jpeg');
  jest.mocked(request).mockResolvedValue(RESULTS.GRANTED);
  jest.mocked(ImageResizer.createResizedImage).mockResolvedValue(resizedImage);
});

it.each([
  ['image/jpeg', 'image/jpeg'],
  ['image/jpg', 'image/jpeg'],
  ['image/png', 'image/png'],
])('returns a picked %s as a resized %s', async (pickedType, expectedType) => {
  selectImage(pickedType);

  expect(await photoPicker.pickPhoto('library')).toMatchObject({
    status: 'picked',
    photo: {file: {uri: resizedImage.uri, type: expectedType}},
  });
});

it('covers a 512 px square and drops the metadata', async () => {
  await photoPicker.pickPhoto('camera');

  expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///cache/original',
    512,
    512,
    'JPEG',
    90,
    0,
    null,
    false,
    {mode: 'cover'},
  );
});

it.each(['image/gif', 'image/webp'])('refuses %s', async type => {
  selectImage(type);

  expect(await photoPicker.pickPhoto('library')).toEqual({
    status: 'unsupported_type',
  });
});

it.each([
  [2_097_152, 'picked'],
  [2_097_153, 'too_large'],
])('reports a resized image of %d bytes as %s', async (size, status) => {
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockResolvedValue({...resizedImage, size});

  expect(await photoPicker.pickPhoto('library')).toMatchObject({status});
});

it.each<[ImagePickerResponse, string]>([
  [{didCancel: true}, 'canceled'],
  [{errorCode: 'permission'}, 'permission_denied'],
  [{errorCode: 'camera_unavailable'}, 'camera_unavailable'],
])('maps the response %p to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.pickPhoto('camera')).toEqual({status});
});

it('rejects with the message of any other picker error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'No activity found',
  });

  await expect(photoPicker.pickPhoto('library')).rejects.toThrow(
    'No activity found',
  );
});

it('requires the camera permission only on iOS', async () => {
  jest.mocked(request).mockResolvedValue(RESULTS.BLOCKED);

  expect(await photoPicker.pickPhoto('camera')).toMatchObject({
    status: Platform.OS === 'ios' ? 'permission_denied' : 'picked',
  });
});
