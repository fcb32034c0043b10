import {useEffect, useState} from 'react';
import {useAdapters, useServices} from '../context/AdaptersContext';
import {useAuth} from '../context/AuthContext';
import type {PushTarget} from '../types/push';
import {parseDeepLink} from '../utils/pushTarget';
import {useOpenTarget} from './useOpenTarget';

/** Opens the latest deep link or notification tap as soon as an approved lawyer is signed in. */
export function useIncomingTargets({
  isNavigationReady,
}: {
  isNavigationReady: boolean;
}): void {
  const {links} = useAdapters();
  const {pushChannel} = useServices();
  const {lawyer, isApprovalChecked} = useAuth();
  const openTarget = useOpenTarget();
  const [pendingTarget, setPendingTarget] = useState<PushTarget | null>(null);
  const canOpenTarget =
    isNavigationReady &&
    isApprovalChecked &&
    lawyer?.approvalStatus === 'approved';

  useEffect(() => pushChannel.onOpen(setPendingTarget), [pushChannel]);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const target = url === null ? null : parseDeepLink(url);
      if (target !== null) {
        setPendingTarget(target);
      }
    }
    void links.getInitialUrl().then(handleUrl);
    return links.onUrl(handleUrl);
  }, [links]);

  useEffect(() => {
    if (canOpenTarget && pendingTarget !== null) {
      setPendingTarget(null);
      openTarget(pendingTarget);
    }
  }, [canOpenTarget, pendingTarget, openTarget]);
}
