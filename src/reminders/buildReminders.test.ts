import {buildReminders} from './buildReminders';
import type {CalendarEvent} from './calendarEvents';
import type {LeadMinutes} from './settings';

const APPOINTMENT_ID = '3f2b8c1e-9d4a-4e7b-a1c5-6f0e2d9b7a34';

function buildEvent(startsAt: string): CalendarEvent {
  return {
    id: startsAt,
    kind: 'video',
    startsAt,
    targetType: 'appointment',
    targetId: APPOINTMENT_ID,
  };
}

function buildOptions(startTimes: string[], leadMinutes: LeadMinutes[] = [60]) {
  return {
    events: startTimes.map(buildEvent),
    settings: {isEnabled: true, leadMinutes},
    timeZone: 'America/Mexico_City',
    now: Date.parse('2027-02-08T14:00:00Z'),
  };
}

describe('buildReminders', () => {
  it('words each reminder for the day on which it fires', () => {
    const reminders = buildReminders(
      buildOptions(['2027-02-11T01:00:00Z'], [60, 1440]),
    );

    expect(reminders).toMatchObject([
      {firesAt: '2027-02-10T01:00:00.000Z', body: 'Mañana a las 19:00'},
      {firesAt: '2027-02-11T00:00:00.000Z', body: 'Hoy a las 19:00'},
    ]);
  });

  it("shows the time in the lawyer's zone", () => {
    const options = {
      ...buildOptions(['2027-07-12T16:00:00Z']),
      timeZone: 'America/Tijuana',
    };

    expect(buildReminders(options)).toMatchObject([{body: 'Hoy a las 09:00'}]);
  });

  it("links to the event's record", () => {
    const [reminder] = buildReminders(buildOptions(['2027-02-09T16:00:00Z']));

    expect(reminder.data).toEqual({
      url: `foja://appointment/${APPOINTMENT_ID}`,
    });
  });

  it('skips an event that has started', () => {
    expect(buildReminders(buildOptions(['2027-02-08T14:00:00Z']))).toEqual([]);
  });

  it('returns nothing when reminders are off', () => {
    const options = buildOptions(['2027-02-09T16:00:00Z']);
    options.settings.isEnabled = false;

    expect(buildReminders(options)).toEqual([]);
  });
});
