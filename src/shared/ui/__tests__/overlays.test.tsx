import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {ActionSheet, ConfirmDialog} from '..';

beforeEach(() => jest.useFakeTimers());

const sendModalEvent = name => fireEvent(screen.UNSAFE_getByType(Modal), name);

describe('ConfirmDialog', () => {
  function renderDialog(props) {
    const onCancel = jest.fn();
    render(
      <ConfirmDialog
        isVisible
        title="Discard changes?"
        confirmLabel="Discard"
        onConfirm={() => {}}
        onCancel={onCancel}
        {...props}
      />,
    );
    return onCancel;
  }

  it('cancels on Android Back', () => {
    const onCancel = renderDialog({});

    sendModalEvent('requestClose');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it("cancels on VoiceOver's escape gesture", () => {
    const onCancel = renderDialog({});

    fireEvent(screen.getByText('Discard changes?'), 'accessibilityEscape');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('ignores Android Back while it is busy', () => {
    const onCancel = renderDialog({isBusy: true});

    sendModalEvent('requestClose');

    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe('ActionSheet on iOS', () => {
  it('runs the chosen action only after its modal is dismissed', () => {
    const events = [];
    const actions = [{label: 'Image', onPress: () => events.push('action')}];
    render(
      <ActionSheet
        isVisible
        title="Add attachment"
        actions={actions}
        onClose={() => events.push('close')}
      />,
    );

    fireEvent.press(screen.getByRole('button', {name: 'Image'}));
    events.push('dismissal');
    sendModalEvent('dismiss');

    expect(events).toEqual(['dismissal', 'close', 'action']);
  });
});
