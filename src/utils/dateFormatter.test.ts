import {createDateFormatter} from './dateFormatter';

const options = {timeZone: 'America/Mexico_City', today: '2027-01-12'};
const spanishFormatter = createDateFormatter({...options, language: 'es'});
const englishFormatter = createDateFormatter({...options, language: 'en'});

it.each([
  [
    'formatCalendarDate',
    '2027-01-12',
    'martes 12 de enero',
    'Tuesday, January 12',
  ],
  [
    'formatDayAndMonth',
    '2026-12-30',
    '30 de diciembre de 2026',
    'December 30, 2026',
  ],
  ['formatShortDate', '2027-01-13', 'mié 13 ene', 'Wed, Jan 13'],
  ['formatMonthAndYear', '2026-12', 'diciembre de 2026', 'December 2026'],
  ['formatRelativeDay', '2027-01-13T05:59:00Z', 'hoy', 'today'],
  ['formatRelativeDay', '2027-01-13T06:00:00Z', 'mañana', 'tomorrow'],
  ['formatDateTime', '2027-01-11T23:00:00Z', 'ayer, 17:00', 'yesterday, 17:00'],
  ['formatAtTime', '2027-01-12T07:30:00Z', 'a la 01:30', 'at 01:30'],
  [
    'formatDateTimePhrase',
    '2027-01-12T19:00:00Z',
    'hoy a las 13:00',
    'today at 13:00',
  ],
  [
    'formatDateTimePhrase',
    '2027-01-14T17:00:00Z',
    'el jueves 14 de enero a las 11:00',
    'on Thursday, January 14 at 11:00',
  ],
] as const)('%s formats %s in both languages', (method, value, ...expected) => {
  expect([
    spanishFormatter[method](value),
    englishFormatter[method](value),
  ]).toEqual(expected);
});

it.each([
  ['2027-01-13', {title: 'Mañana', caption: 'miércoles 13 de enero'}],
  ['2027-01-14', {title: 'Jueves', caption: '14 de enero'}],
])('formats the day heading of %s', (localDate, expected) => {
  expect(spanishFormatter.formatDayHeading(localDate)).toEqual(expected);
});
