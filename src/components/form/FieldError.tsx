import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconLabel} from '../IconLabel';

export function FieldError({message}: {message?: string}): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite">
      <IconLabel icon={CircleAlert} label={message} color="danger" />
    </View>
  );
}
