import {screen, userEvent} from '@testing-library/react-native';
import {buildDeadline} from '../../dev/fake-api/records/agenda';
import {buildCase} from '../../dev/fake-api/records/cases';
import {buildSchedule} from '../../dev/fake-api/records/calendar';
import {pressButton} from '../../dev/jest/pressButton';
import {openScreen, renderApp} from '../../dev/jest/renderApp';

async function saveWithConflict() {
  await pressButton('Save changes');
  await screen.findByText(/changed elsewhere/);
}

describe('when another field changed elsewhere', () => {
  async function renameMovedDeadline() {
    const caseFile = buildCase();
    const deadline = buildDeadline(caseFile, {dueDate: '2027-02-11'});
    await renderApp({account: {cases: [caseFile], deadlines: [deadline]}});
    await openScreen('EditDeadline', {deadlineId: deadline.id});
    await userEvent.paste(
      await screen.findByLabelText('What is due'),
      'Apelar',
    );
    Object.assign(deadline, {dueDate: '2027-02-10', version: 2});
    await saveWithConflict();
    return deadline;
  }

  it("shows that field's new value", async () => {
    await renameMovedDeadline();

    expect(
      await screen.findByRole('button', {name: 'Due date: Wed, Feb 10'}),
    ).toBeOnTheScreen();
  });

  it('keeps both changes on the second attempt', async () => {
    const deadline = await renameMovedDeadline();

    await pressButton('Save changes');

    await screen.findByText('Deadline updated');
    expect(deadline).toMatchObject({title: 'Apelar', dueDate: '2027-02-10'});
  });
});

it('keeps the removal of a list item after a conflict', async () => {
  const mondayRule = {weekday: 1, start: '09:00', end: '13:00'};
  const rules = [mondayRule, {...mondayRule, weekday: 2}];
  const {account} = await renderApp({
    account: {schedule: buildSchedule({rules})},
  });
  await openScreen('ScheduleSettings');
  await userEvent.press(await screen.findByRole('switch', {name: 'Tuesday'}));
  Object.assign(account.schedule, {slotMinutes: 45, version: 2});
  await saveWithConflict();

  await pressButton('Save changes');

  await screen.findByText('Schedule saved');
  expect(account.schedule).toMatchObject({
    slotMinutes: 45,
    rules: [mondayRule],
  });
});
