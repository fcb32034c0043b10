import {act, render, screen, waitFor} from '@testing-library/react-native';
import Flag from 'lucide-react-native/icons/flag';
import {Platform} from 'react-native';
import {ModalMock} from '../../dev/jest/ModalMock';
import {pressButton} from '../../dev/jest/pressButton';
import {ActionSheet} from './ActionSheet';
import {BottomSheet} from './BottomSheet';
import '../i18n';

function SiblingSheets({visibleTitle}: {visibleTitle: string}) {
  return ['First', 'Second', 'Third'].map(title => (
    <BottomSheet
      key={title}
      title={title}
      isVisible={title === visibleTitle}
      onClose={jest.fn()}
    />
  ));
}

it('presents a sheet only after its sibling has closed', async () => {
  await render(<SiblingSheets visibleTitle="First" />);

  await screen.rerender(<SiblingSheets visibleTitle="Second" />);

  expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

it('does not wait for a sheet that was closed before it was presented', async () => {
  await render(<SiblingSheets visibleTitle="First" />);
  await screen.rerender(<SiblingSheets visibleTitle="Second" />);

  await screen.rerender(<SiblingSheets visibleTitle="Third" />);

  expect(await screen.findByText('Third')).toBeOnTheScreen();
});

it('stays open when it is reopened while closing', async () => {
  await render(<SiblingSheets visibleTitle="First" />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await screen.rerender(<SiblingSheets visibleTitle="" />);

  await screen.rerender(<SiblingSheets visibleTitle="First" />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('First')).toBeOnTheScreen();
});

it('runs a selected action only after the sheet has closed', async () => {
  const action = {label: 'Report', icon: Flag, onPress: jest.fn()};
  const sheetProps = {title: 'Options', actions: [action], onClose: jest.fn()};
  await render(<ActionSheet {...sheetProps} isVisible />);
  await pressButton('Report');
  expect(action.onPress).not.toHaveBeenCalled();

  await screen.rerender(<ActionSheet {...sheetProps} isVisible={false} />);

  await waitFor(() => expect(action.onPress).toHaveBeenCalledTimes(1));
});

it('waits for the native dismissal before onHidden, on iOS only', async () => {
  jest.spyOn(ModalMock, 'dismissNatively').mockImplementationOnce(() => {});
  const sheetProps = {title: 'Photo', onClose: jest.fn(), onHidden: jest.fn()};
  await render(<BottomSheet {...sheetProps} isVisible />);

  await screen.rerender(<BottomSheet {...sheetProps} isVisible={false} />);
  await waitFor(() => expect(screen.queryByText('Photo')).toBeNull());

  expect(sheetProps.onHidden).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 0 : 1,
  );
});
