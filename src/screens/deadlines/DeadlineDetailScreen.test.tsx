import {act, screen} from '@testing-library/react-native';
import {openCase} from '../../../dev/jest/openCase';
import {pickDateTime} from '../../../dev/jest/pickDateTime';
import {pressButton} from '../../../dev/jest/pressButton';
import type {DeadlineItem} from '../../api/generated/client';

const CALCULATED_DEADLINE: Partial<DeadlineItem> = {
  dueDate: '2027-02-15',
  calculation: {
    noticeDate: '2027-01-28',
    effectiveAfterDays: 1,
    dayCount: 10,
    calendar: 'amparo_article_19',
    nonBusinessDates: [],
  },
};

async function openDeadline(overrides: Partial<DeadlineItem> = {}) {
  const environment = await openCase({deadlines: [overrides]});
  await pressButton(/Presentar réplica/);
  return environment;
}

it('marks the deadline done', async () => {
  await openDeadline();

  await pressButton('Mark done');

  expect(await screen.findByText('You marked it done')).toBeOnTheScreen();
});

it('marks a completed deadline pending again', async () => {
  await openDeadline({completedAt: '2027-02-05T18:00:00Z'});

  await pressButton('Mark pending');

  expect(await screen.findByText('3 business days')).toBeOnTheScreen();
});

it('keeps a typed date that differs from the calculation, and says so', async () => {
  const {adapters} = await openDeadline(CALCULATED_DEADLINE);
  await pressButton('Edit deadline');
  await pickDateTime(adapters, /^Due date/, '2027-02-12');

  await pressButton('Save changes');

  expect(await screen.findByText('Due Friday, February 12')).toBeOnTheScreen();
  expect(
    screen.getByText(/The count gives another date: Monday, February 15/),
  ).toBeOnTheScreen();
});

it('removes the deadline from the case after a confirmation', async () => {
  await openDeadline();

  await pressButton('Remove deadline');
  await pressButton('Yes, remove it');

  expect(
    await screen.findByText('No pending appointments, hearings or deadlines.'),
  ).toBeOnTheScreen();
});

it('opens read-only from the cached case when offline', async () => {
  const {adapters, api} = await openCase({deadlines: [CALCULATED_DEADLINE]});
  api.failAlways('GET /deadlines/{id}', 'network');
  api.failAlways('POST /deadlines/calculate', 'network');
  await act(() => adapters.networkMonitor.setConnected(false));

  await pressButton(/Presentar réplica/);

  expect(await screen.findByText('Due Monday, February 15')).toBeOnTheScreen();
  for (const name of ['Edit deadline', 'Mark done', 'Remove deadline']) {
    expect(screen.getByRole('button', {name})).toBeDisabled();
  }
});
