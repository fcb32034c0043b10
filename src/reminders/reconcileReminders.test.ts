import {createFakeLocalNotifier} from '../../dev/fake-adapters/localNotifier';
import type {ScheduledNotification} from '../adapters/types';
import {addMinutes} from '../utils/dates';
import {reconcileReminders} from './reconcileReminders';

function buildReminder(
  id: string,
  minutesFromNow: number,
): ScheduledNotification {
  return {
    id,
    firesAt: addMinutes(Date.now(), minutesFromNow),
    title: 'Cita',
    body: 'Hoy',
    data: {},
  };
}

async function createNotifier(
  scheduledReminders: ScheduledNotification[] = [],
) {
  const localNotifier = createFakeLocalNotifier();
  await Promise.all(scheduledReminders.map(localNotifier.scheduleNotification));
  return localNotifier;
}

describe('reconcileReminders', () => {
  it.each([
    {change: 'adds a new', before: [], after: [buildReminder('a', 60)]},
    {change: 'removes a canceled', before: [buildReminder('a', 60)], after: []},
    {
      change: 'replaces a moved',
      before: [buildReminder('a', 60)],
      after: [buildReminder('a', 120)],
    },
    {
      change: 'keeps a delayed',
      before: [buildReminder('a', -5)],
      after: [buildReminder('a', -5)],
    },
  ])('$change reminder', async ({before, after}) => {
    const localNotifier = await createNotifier(before);

    await reconcileReminders(localNotifier, after);

    expect(await localNotifier.listScheduledNotifications()).toEqual(after);
  });

  it('does not schedule an unchanged reminder again', async () => {
    const localNotifier = await createNotifier([buildReminder('a', 60)]);
    const scheduleNotification = jest.spyOn(
      localNotifier,
      'scheduleNotification',
    );

    await reconcileReminders(localNotifier, [buildReminder('a', 60)]);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('removes a reminder that moved to a time in the past', async () => {
    const localNotifier = await createNotifier([buildReminder('a', 60)]);

    await reconcileReminders(localNotifier, [buildReminder('a', -5)]);

    expect(await localNotifier.listScheduledNotifications()).toEqual([]);
  });

  it('schedules only the 64 soonest reminders', async () => {
    const localNotifier = await createNotifier();
    const reminders = Array.from({length: 100}, (_, index) =>
      buildReminder(`${index}`, index + 1),
    );

    await reconcileReminders(localNotifier, reminders);

    expect(await localNotifier.listScheduledNotifications()).toEqual(
      reminders.slice(0, 64),
    );
  });
});
