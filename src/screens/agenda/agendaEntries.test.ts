import {
  buildDeadline,
  buildHearing,
} from '../../../dev/fake-api/records/agenda';
import {buildAppointment} from '../../../dev/fake-api/records/appointments';
import {buildCase} from '../../../dev/fake-api/records/cases';
import {buildAgendaEntries} from './agendaEntries';

const CLOCK = {today: '2027-02-08', timeZone: 'America/Mexico_City'};
const caseFile = buildCase();

it("sorts a day's deadlines before its timed entries", () => {
  const {pendingEntries} = buildAgendaEntries(
    {
      hearings: [buildHearing(caseFile, {startsAt: '2027-02-09T18:00:00Z'})],
      appointments: [buildAppointment({startsAt: '2027-02-09T15:00:00Z'})],
      deadlines: [buildDeadline(caseFile, {dueDate: '2027-02-09'})],
    },
    CLOCK,
  );

  expect(pendingEntries.map(({type}) => type)).toEqual([
    'deadline',
    'appointment',
    'hearing',
  ]);
});

it("dates a hearing in the lawyer's zone", () => {
  const hearing = buildHearing(caseFile, {startsAt: '2027-02-08T01:00:00Z'});

  expect(
    buildAgendaEntries({hearings: [hearing]}, CLOCK).pastEntries,
  ).toMatchObject([{date: '2027-02-07', time: '19:00'}]);
});

it('separates deadlines by completion and not by date', () => {
  const overdueDeadline = buildDeadline(caseFile, {dueDate: '2027-01-04'});
  const completedDeadline = buildDeadline(caseFile, {
    dueDate: '2027-03-01',
    completedAt: '2027-02-05T18:00:00Z',
  });

  expect(
    buildAgendaEntries(
      {deadlines: [overdueDeadline, completedDeadline]},
      CLOCK,
    ),
  ).toMatchObject({
    pendingEntries: [{id: overdueDeadline.id}],
    pastEntries: [{id: completedDeadline.id}],
  });
});
