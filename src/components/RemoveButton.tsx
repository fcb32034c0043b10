import {useNavigation} from '@react-navigation/native';
import type {UseMutationResult} from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactNode} from 'react';
import {useConnectivity} from '../context/ConnectivityContext';
import {useSheet} from '../hooks/useSheet';
import {Button} from './Button';
import {ConfirmSheet} from './ConfirmSheet';
import {showToast} from './showToast';

interface RemoveButtonProps {
  recordId: string;
  deletion: UseMutationResult<void, Error, string>;
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  /** Runs when the server confirms, before the screen closes. */
  onRemoved?: () => void;
}

/** Deletes the screen's record after a confirmation, then closes the screen. */
export function RemoveButton({
  recordId,
  deletion,
  label,
  successMessage,
  onRemoved,
  ...sheetProps
}: RemoveButtonProps): ReactNode {
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const sheet = useSheet();

  function removeRecord(): void {
    deletion.mutate(recordId, {
      onSuccess: () => {
        onRemoved?.();
        sheet.close();
      },
    });
  }

  function handleHidden(): void {
    if (deletion.isSuccess) {
      showToast(successMessage);
      navigation.goBack();
    } else {
      deletion.reset();
    }
  }

  return (
    <>
      <Button
        variant="dangerSoft"
        icon={Trash2}
        label={label}
        disabled={!isOnline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheetProps}
        // The sheet stays until the request has ended, so that `handleHidden` knows the outcome.
        isVisible={sheet.props.isVisible || deletion.isPending}
        onClose={sheet.close}
        isDestructive
        isLoading={deletion.isPending}
        disabled={!isOnline}
        error={deletion.error}
        onConfirm={removeRecord}
        onHidden={handleHidden}
      />
    </>
  );
}
