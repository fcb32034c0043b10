import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {hasErrorCode} from '../api/errors';
import {showToast} from '../components/showToast';
import {translateError} from '../i18n/errorMessages';

/** Says that the screen's record is gone and goes back, when its query fails with a 404. */
export function useLeaveWhenNotFound(error: unknown): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && hasErrorCode(error, 'not_found')) {
      showToast(translateError(error), 'info');
      navigation.goBack();
    }
  }, [error, isFocused, navigation]);
}
