import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {getTimeZone} from 'react-native-localize';
import {AndroidDatePicker} from '../date-picker/AndroidDatePicker';
import {IosDatePicker} from '../date-picker/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const {View} = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: props => <View testID="picker" {...props} />,
    DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
  };
});
jest.mock('react-native-localize', () => ({
  ...jest.requireActual('react-native-localize/mock'),
  getTimeZone: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  getTimeZone.mockReturnValue('Pacific/Kiritimati');
});

function renderPicker(Picker, mode, value) {
  const props = {mode, value, onConfirm: jest.fn(), onDismiss: jest.fn()};
  render(<Picker {...props} />);
  return props;
}

describe('AndroidDatePicker', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it("opens at noon of the date in the phone's zone", () => {
    renderPicker(AndroidDatePicker, 'date', '2027-03-28');

    expect(getDialog()).toMatchObject({
      mode: 'date',
      timeZoneName: 'Pacific/Kiritimati',
      value: new Date('2027-03-28T12:00+14:00'),
    });
  });

  it("confirms a date in the phone's zone, not the process's", () => {
    const {onConfirm} = renderPicker(AndroidDatePicker, 'date', '2027-03-28');

    getDialog().onValueChange({}, new Date('2027-04-01T12:00+14:00'));

    expect(onConfirm).toHaveBeenCalledWith('2027-04-01');
  });

  it('confirms a time', () => {
    const {onConfirm} = renderPicker(AndroidDatePicker, 'time', '18:00');
    const {value, onValueChange} = getDialog();

    onValueChange({}, new Date(value.getTime() + 90 * 60_000));

    expect(onConfirm).toHaveBeenCalledWith('19:30');
  });

  it.each(['onDismiss', 'onError'])('reports %s as a dismissal', callbackName => {
    const {onDismiss} = renderPicker(AndroidDatePicker, 'date', '2027-03-28');

    getDialog()[callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not open again when its callbacks change', () => {
    const props = renderPicker(AndroidDatePicker, 'date', '2027-03-28');

    screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount without reporting a dismissal', () => {
    const {onDismiss} = renderPicker(AndroidDatePicker, 'time', '18:00');

    screen.unmount();
    getDialog().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    expect(onDismiss).not.toHaveBeenCalled();
  });
});

describe('IosDatePicker', () => {
  const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));
  const selectDate = date => fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);

  it('confirms the selection on Set', () => {
    const {onConfirm} = renderPicker(IosDatePicker, 'date', '2027-03-28');

    selectDate(new Date('2027-04-01T12:00+14:00'));
    pressButton('Set');

    expect(onConfirm.mock.calls).toEqual([['2027-04-01']]);
  });

  it('confirms the initial value when nothing was changed', () => {
    const {onConfirm} = renderPicker(IosDatePicker, 'time', '02:30');

    pressButton('Set');

    expect(onConfirm).toHaveBeenCalledWith('02:30');
  });

  it('discards the selection on Cancel', () => {
    const {onConfirm, onDismiss} = renderPicker(IosDatePicker, 'date', '2027-03-28');

    selectDate(new Date('2027-04-01T12:00+14:00'));
    pressButton('Cancel');

    expect(onDismiss).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
