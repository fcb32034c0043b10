import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, type ReactNode} from 'react';
import {useSheet} from '../../hooks/useSheet';
import {DiscardSheet} from './DiscardSheet';

/** Asks before a navigation action removes a screen that has unsaved changes. */
export function DiscardPrompt({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const sheet = useSheet();
  const blockedActionRef = useRef<NavigationAction>(null);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    blockedActionRef.current = data.action;
    sheet.open();
  });

  function resumeNavigation(): void {
    if (blockedActionRef.current) {
      navigation.dispatch(blockedActionRef.current);
    }
  }

  return <DiscardSheet {...sheet.props} onDiscard={resumeNavigation} />;
}
