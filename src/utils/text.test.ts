import {getInitials, joinDetails} from './text';

it.each([
  ['Rosa Elena Castañeda', 'RC'],
  ['ángel ñúñez', 'ÁÑ'],
  ['Ximena', 'X'],
  ['李 “Łukasz” 🙂', '李Ł'],
  ["Inés D'Ávila & Hijos <Norte>", 'IN'],
  ['=1+1', ''],
])('abbreviates %j as %j', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});

it('omits missing details', () => {
  expect(joinDetails('Presencial', null, '', false, '$800.00')).toBe(
    'Presencial · $800.00',
  );
});
