import type {PhotoPicker} from '../../../src/adapters/types';
import {getPhoneSetting} from './phoneSettings';

const PHOTO_SIZE = 512;
const PHOTO_TYPES = ['image/jpeg', 'image/png'];

function selectFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Scales the shorter side to `PHOTO_SIZE`, as the native resizer does. The server crops. */
async function resizePhoto(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = PHOTO_SIZE / Math.min(image.width, image.height);
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: file.type});
}

/** Opens the browser's file chooser for both the library and the camera. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    if (getPhoneSetting('isPhotoPermissionDenied')) {
      return {status: 'permission_denied'};
    }
    const selectedFile = await selectFile();
    if (!selectedFile) {
      return {status: 'canceled'};
    }
    if (!PHOTO_TYPES.includes(selectedFile.type)) {
      return {status: 'unsupported_type'};
    }
    const file = await resizePhoto(selectedFile);
    return {
      status: 'picked',
      photo: {file, previewUri: URL.createObjectURL(file)},
    };
  },
};
