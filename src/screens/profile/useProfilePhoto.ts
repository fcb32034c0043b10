import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PhotoSource, PickedPhoto} from '../../adapters/types';
import {showToast} from '../../components/showToast';
import {useAdapters} from '../../context/AdaptersContext';
import {useLawyer} from '../../context/AuthContext';
import {useDeletePhoto, useUploadPhoto} from '../../hooks/resources/profile';
import {translateError} from '../../i18n/errorMessages';

export interface ProfilePhoto {
  /** The picked image during an upload, else the saved photo. */
  photoUrl: string | null;
  /** From 0 to 1 during an upload, else null. */
  uploadProgress: number | null;
  uploadError: Error | null;
  isSaving: boolean;
  changePhoto: (
    source: PhotoSource,
    onPermissionDenied: () => void,
  ) => Promise<void>;
  retryUpload: () => void;
  removePhoto: () => void;
}

export function useProfilePhoto(): ProfilePhoto {
  const {t} = useTranslation('profile', {keyPrefix: 'photo'});
  const {apiBaseUrl, photoPicker} = useAdapters();
  const lawyer = useLawyer();
  const [progress, setProgress] = useState(0);
  const upload = useUploadPhoto(setProgress);
  const deletion = useDeletePhoto();
  const savedPhotoUrl = lawyer.photoUrl && apiBaseUrl + lawyer.photoUrl;

  function startUpload(photo: PickedPhoto): void {
    setProgress(0);
    upload.mutate(photo, {onSuccess: () => showToast(t('saved'))});
  }

  async function changePhoto(
    source: PhotoSource,
    onPermissionDenied: () => void,
  ): Promise<void> {
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') {
        startUpload(result.photo);
      } else if (result.status === 'permission_denied') {
        onPermissionDenied();
      } else if (result.status !== 'canceled') {
        showToast(t(`problems.${result.status}`), 'error');
      }
    } catch (error) {
      showToast(translateError(error), 'error');
    }
  }

  return {
    photoUrl: upload.isPending ? upload.variables.previewUri : savedPhotoUrl,
    uploadProgress: upload.isPending ? progress : null,
    uploadError: upload.error,
    isSaving: upload.isPending || deletion.isPending,
    changePhoto,
    retryUpload: () => upload.isError && startUpload(upload.variables),
    removePhoto: () =>
      deletion.mutate(undefined, {onSuccess: () => showToast(t('removed'))}),
  };
}
