import type {PushTarget} from '../types/push';
import {decodePushTarget, encodePushTarget, parseDeepLink} from './pushTarget';

const RECORD_ID = '3f2b8c1e-9d4a-4e7b-a1c5-6f0e2d9b7a34';

describe('parseDeepLink', () => {
  it.each([
    [`foja://appointment/${RECORD_ID}`, 'appointment', RECORD_ID],
    [`foja://case/${RECORD_ID}/?utm_source=mail`, 'case', RECORD_ID],
    [`FOJA://CASE/${RECORD_ID.toUpperCase()}#top`, 'case', RECORD_ID],
    ['foja://profile/', 'profile', null],
  ])('parses %s', (url, targetType, targetId) => {
    expect(parseDeepLink(url)).toEqual({
      targetType,
      targetId,
      notificationId: null,
    });
  });

  it.each([
    'foja://',
    'foja://appointment',
    'foja://appointment/../me/export',
    `foja://invoice/${RECORD_ID}`,
    `https://example.com/appointment/${RECORD_ID}`,
  ])('returns null for %s', url => {
    expect(parseDeepLink(url)).toBeNull();
  });
});

describe('decodePushTarget', () => {
  it.each<PushTarget>([
    {targetType: 'case', targetId: RECORD_ID, notificationId: 'notification-1'},
    {targetType: 'profile', targetId: null, notificationId: null},
  ])('reverses encodePushTarget for a $targetType', target => {
    expect(decodePushTarget(encodePushTarget(target))).toEqual(target);
  });

  it('returns null for data without a link', () => {
    expect(decodePushTarget({})).toBeNull();
  });
});
