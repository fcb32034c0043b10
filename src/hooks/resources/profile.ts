import {useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import type {PickedPhoto} from '../../adapters/types';
import {
  deletePhoto,
  updateProfile,
  uploadPhoto,
  type Profile,
  type ProfileUpdate,
} from '../../api/generated/client';
import {profileQuery} from '../../api/profileQuery';
import {useApiMutation} from '../useApiMutation';

type ProfileMutation<Variables> = UseMutationResult<Profile, Error, Variables>;

function useProfileMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Profile>,
  {isErrorInline}: {isErrorInline: boolean},
): ProfileMutation<Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    isErrorInline,
    onSuccess: profile =>
      queryClient.setQueryData(profileQuery.queryKey, profile),
  });
}

export function useUpdateProfile(options: {
  isErrorInline: boolean;
}): ProfileMutation<ProfileUpdate> {
  return useProfileMutation(updateProfile, options);
}

/** `onProgress` receives the uploaded fraction, from 0 to 1. */
export function useUploadPhoto(
  onProgress: (fraction: number) => void,
): ProfileMutation<PickedPhoto> {
  return useProfileMutation(
    ({file}: PickedPhoto) =>
      uploadPhoto(
        {file},
        {onUploadProgress: ({progress = 0}) => onProgress(progress)},
      ),
    {isErrorInline: true},
  );
}

export function useDeletePhoto(): ProfileMutation<void> {
  return useProfileMutation(() => deletePhoto(), {isErrorInline: false});
}

/** Fetches the profile on demand, with the pending state and the error toast of a write. */
export function useApprovalCheck(): UseMutationResult<Profile, Error, void> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => queryClient.query({...profileQuery, staleTime: 0}),
  });
}
