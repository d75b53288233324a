import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createTestPlatform} from '../../../../test/createTestPlatform';
import {MessageProvider, ScreenContainer, useMessages} from '..';

beforeEach(() => jest.useFakeTimers());

async function renderMessageBar() {
  const {clock} = await createTestPlatform();
  let messages;
  function TestScreen() {
    messages = useMessages();
    return <ScreenContainer>{null}</ScreenContainer>;
  }
  render(
    <MessageProvider clock={clock}>
      <TestScreen />
    </MessageProvider>,
  );
  return {
    showUndo: (text, onUndo = () => {}) => act(() => messages.showUndo({text, onUndo})),
    showInfo: text => act(() => messages.showInfo(text)),
    showError: text => act(() => messages.showError(text)),
    advanceBy: durationMs => act(() => clock.advanceBy(durationMs)),
  };
}

it('keeps an undo bar for its full 5 s after a second one appears', async () => {
  const {showUndo, advanceBy} = await renderMessageBar();
  showUndo('Deleted “Dentist”');
  await advanceBy(1000);

  showUndo('Deleted “Pay rent”');
  await advanceBy(3999);

  expect(screen.getByText('Deleted “Dentist”')).toBeOnTheScreen();
});

it('removes only the bar whose 5 s have ended', async () => {
  const {showUndo, advanceBy} = await renderMessageBar();
  showUndo('Deleted “Dentist”');
  await advanceBy(1000);
  showUndo('Deleted “Pay rent”');

  await advanceBy(4000);

  expect(screen.getByText(/^Deleted/)).toHaveTextContent('Deleted “Pay rent”');
});

it('undoes the action of the pressed bar only', async () => {
  const {showUndo} = await renderMessageBar();
  const undoneNames = [];
  showUndo('Done “Stretch”', () => undoneNames.push('older'));
  showUndo('Done “Stretch”', () => undoneNames.push('newer'));

  fireEvent.press(screen.getAllByRole('button', {name: 'Undo'})[1]);

  expect(undoneNames).toEqual(['older']);
});

it('shows a repeated error once', async () => {
  const {showError} = await renderMessageBar();

  showError('Not saved');
  showError('Not saved');

  expect(screen.getAllByText('Not saved')).toHaveLength(1);
});

it('replaces an info message with the next one', async () => {
  const {showInfo} = await renderMessageBar();

  showInfo('Added “Milk”');
  showInfo('Added “Eggs”');

  expect(screen.getByText(/^Added/)).toHaveTextContent('Added “Eggs”');
});

it('announces a message and its action to screen readers', async () => {
  const {showUndo} = await renderMessageBar();

  showUndo('Deleted “Dentist”');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Deleted “Dentist”. Undo',
  );
});
