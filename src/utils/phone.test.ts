import {formatNationalPhone} from './phone';

it.each([
  ['+525655500142', '56 5550 0142'],
  ['+523355500142', '33 5550 0142'],
  ['+522225550142', '222 555 0142'],
  ['+16195550142', '+1 619 555 0142'],
  ['+34600555014', '+34600555014'],
])('formats %s as %s', (phone, expected) => {
  expect(formatNationalPhone(phone)).toBe(expected);
});
