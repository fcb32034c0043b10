import ImageResizer, {
  type ResizeFormat,
} from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {PhotoPicker, PhotoPickResult} from './types';

const PHOTO_SIDE_PIXELS = 512;
const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
const JPEG_QUALITY = 90;

// A PNG stays a PNG, because Android's JPEG encoder turns transparency black.
const OUTPUT_FORMATS: Partial<Record<string, ResizeFormat>> = {
  'image/jpeg': 'JPEG',
  'image/jpg': 'JPEG',
  'image/png': 'PNG',
};

async function capturePhoto(): Promise<ImagePickerResponse> {
  // Android's camera app needs no permission. iOS shows a black viewfinder without one.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.BLOCKED) {
      return {errorCode: 'permission'};
    }
  }
  return launchCamera({mediaType: 'photo', cameraType: 'front'});
}

/** Scales the shorter side to 512 px. The resizer cannot crop, so the server cuts the square. */
async function resizePhoto(
  uri: string,
  format: ResizeFormat,
): Promise<PhotoPickResult> {
  const image = await ImageResizer.createResizedImage(
    uri,
    PHOTO_SIDE_PIXELS,
    PHOTO_SIDE_PIXELS,
    format,
    JPEG_QUALITY,
    /* rotation */ 0,
    /* outputPath */ null,
    /* keepMeta */ false,
    {mode: 'cover'},
  );
  if (image.size > MAX_PHOTO_BYTES) {
    return {status: 'too_large'};
  }
  // React Native's FormData takes a file descriptor where the generated client expects a Blob.
  const file = {
    uri: image.uri,
    name: image.name,
    type: `image/${format.toLowerCase()}`,
  } as unknown as Blob;
  return {status: 'picked', photo: {previewUri: image.uri, file}};
}

export const photoPicker: PhotoPicker = {
  pickPhoto: async source => {
    const {didCancel, errorCode, errorMessage, assets} =
      source === 'camera'
        ? await capturePhoto()
        : await launchImageLibrary({mediaType: 'photo'});
    if (didCancel) {
      return {status: 'canceled'};
    }
    if (errorCode === 'permission') {
      return {status: 'permission_denied'};
    }
    if (errorCode === 'camera_unavailable') {
      return {status: 'camera_unavailable'};
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(`Image picker failed for ${source}: ${errorMessage}`);
    }
    const format = OUTPUT_FORMATS[asset.type ?? ''];
    return format
      ? resizePhoto(asset.uri, format)
      : {status: 'unsupported_type'};
  },
};
