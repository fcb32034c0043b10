import type {NotificationData} from '../adapters/types';
import type {PushTarget} from '../types/push';

const RECORD_LINK_PATTERN =
  /^foja:\/\/(appointment|case)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const PROFILE_LINK = 'foja://profile';

/** Parses `foja://appointment/{id}`, `foja://case/{id}` or `foja://profile`. Otherwise null. */
export function parseDeepLink(url: string): PushTarget | null {
  // Mail clients append tracking parameters and trailing slashes.
  const link = url.toLowerCase().replace(/\/?([?#].*)?$/, '');
  if (link === PROFILE_LINK) {
    return {targetType: 'profile', targetId: null, notificationId: null};
  }
  const match = RECORD_LINK_PATTERN.exec(link);
  return (
    match && {
      targetType: match[1] as PushTarget['targetType'],
      targetId: match[2],
      notificationId: null,
    }
  );
}

/** An OS notification carries only strings, so the target travels as its deep link. */
export function encodePushTarget({
  targetType,
  targetId,
  notificationId,
}: PushTarget): NotificationData {
  const url =
    targetType === 'profile'
      ? PROFILE_LINK
      : `foja://${targetType}/${targetId}`;
  return notificationId === null ? {url} : {url, notificationId};
}

export function decodePushTarget({
  url = '',
  notificationId,
}: Partial<NotificationData>): PushTarget | null {
  const target = parseDeepLink(url);
  return target && {...target, notificationId: notificationId ?? null};
}
