import {fromPickerValue, toPickerOptions} from './pickerValue';

const dialogProps = {
  isVisible: true,
  title: 'Start',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

it.each([
  ['date', '2027-01-01'],
  ['date', '2027-03-14'],
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:45'],
] as const)('converts the %s %s to an instant and back', (mode, value) => {
  const options = toPickerOptions({...dialogProps, mode, value});

  expect(fromPickerValue(mode, options.value)).toBe(value);
});

it("shows a time without the phone's zone data", () => {
  expect(
    toPickerOptions({...dialogProps, mode: 'time', value: '11:00'}),
  ).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T11:00:00Z'),
  });
});
