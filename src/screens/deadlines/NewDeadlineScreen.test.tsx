import {screen, userEvent} from '@testing-library/react-native';
import {openCase, type CaseOptions} from '../../../dev/jest/openCase';
import {pickDateTime} from '../../../dev/jest/pickDateTime';
import {pressButton} from '../../../dev/jest/pressButton';
import {replaceText} from '../../../dev/jest/replaceText';
import {selectOption} from '../../../dev/jest/selectOption';
import type {DeadlineCalculation} from '../../api/generated/client';

const CALCULATION: DeadlineCalculation = {
  noticeDate: '2027-01-28',
  effectiveAfterDays: 1,
  dayCount: 10,
  calendar: 'amparo_article_19',
  nonBusinessDates: [],
};
const FEBRUARY_FIRST_CELL = /Monday, February 1(,|$)/;

async function startDeadline(options?: CaseOptions) {
  const environment = await openCase(options);
  await pressButton('Add');
  await pressButton(/^Deadline/);
  await replaceText('What is due', 'Recurso de revisión');
  return environment;
}

async function enterNotice(options?: CaseOptions) {
  const environment = await startDeadline(options);
  await pressButton('Count business days');
  await pickDateTime(environment.adapters, /^Date of notice/, '2027-01-28');
  await replaceText('Business days', '10');
  await userEvent.press(screen.getByRole('radio', {name: 'In 1 business day'}));
  return environment;
}

async function enterCalculation() {
  const environment = await enterNotice();
  await selectOption(/^Calendar/, /Ley de Amparo/);
  await screen.findByText('Last day: Monday, February 15');
  return environment;
}

it('lists a deadline with a typed date and its business days left', async () => {
  const {adapters} = await startDeadline();
  await pickDateTime(adapters, /^Due date/, '2027-02-15');

  await pressButton('Save deadline');

  expect(
    await screen.findByRole('button', {name: /Recurso de revisión/}),
  ).toHaveTextContent(/Due Mon, Feb 15.*5 business days/);
});

it('requires a due date', async () => {
  await startDeadline();

  await pressButton('Save deadline');

  expect(await screen.findByText('This field is required')).toBeOnTheScreen();
});

it('explains why a criminal matter has no calculator', async () => {
  await startDeadline({caseFile: {practiceArea: 'criminal'}});

  expect(screen.getByText(/from moment to moment/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Count business days'}),
  ).not.toBeOnTheScreen();
});

describe('calculator', () => {
  it('saves the confirmed date with its calculation', async () => {
    const {account} = await enterCalculation();
    await pressButton('Confirm Monday, February 15');

    await pressButton('Save deadline');

    await screen.findByText('Deadline saved');
    expect(account.deadlines).toMatchObject([
      {dueDate: '2027-02-15', calculation: CALCULATION},
    ]);
  });

  it('leaves the due date empty when closed without confirming', async () => {
    await enterCalculation();

    await pressButton('Close');

    expect(
      await screen.findByRole('button', {name: 'Due date: Choose a date'}),
    ).toBeOnTheScreen();
  });

  it('names each skipped day', async () => {
    await enterCalculation();

    expect(
      screen.getByLabelText(/Friday, February 5, Constitution Day/),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(
        'Sat, Jan 30 · Sun, Jan 31 · Sat, Feb 6 · Sun, Feb 7 · Sat, Feb 13 · Sun, Feb 14',
      ),
    ).toBeOnTheScreen();
  });

  it('skips a day that the lawyer presses', async () => {
    await enterCalculation();

    await pressButton(FEBRUARY_FIRST_CELL);

    expect(
      await screen.findByText('Last day: Tuesday, February 16'),
    ).toBeOnTheScreen();
  });

  it("starts from the court's last calendar and non-business dates", async () => {
    await enterNotice({
      deadlines: [
        {calculation: {...CALCULATION, nonBusinessDates: ['2027-02-01']}},
      ],
    });

    expect(
      await screen.findByText('Last day: Tuesday, February 16'),
    ).toBeOnTheScreen();
  });

  it('disables confirmation while the result is for an earlier input', async () => {
    const {api} = await enterCalculation();
    api.delayResponses('POST /deadlines/calculate');

    await replaceText('Business days', '5');

    expect(screen.getByRole('button', {name: 'Confirm date'})).toBeDisabled();
  });
});
