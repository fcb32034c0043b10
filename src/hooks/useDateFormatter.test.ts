import {act, renderHook} from '@testing-library/react-native';
import {useDateFormatter} from './useDateFormatter';

beforeEach(() => {
  // 23:58:30 in Mexico City.
  jest.useFakeTimers({now: Date.parse('2027-02-09T05:58:30Z')});
});

it('keeps the same formatter within a day', async () => {
  const {result} = await renderHook(useDateFormatter);
  const initialFormatter = result.current;

  await act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe(initialFormatter);
});

it("rolls today over at midnight in the lawyer's zone", async () => {
  const {result} = await renderHook(useDateFormatter);

  await act(() => jest.advanceTimersByTime(90_000));

  expect(result.current.formatRelativeDay('2027-02-08')).toBe('ayer');
});
