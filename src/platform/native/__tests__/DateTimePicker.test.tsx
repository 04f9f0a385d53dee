import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../../i18n';
import { AndroidDateTimePicker } from '../dateTime/AndroidDateTimePicker';
import { IosDateTimePicker } from '../dateTime/IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const pickedDate = new Date(2025, 5, 2, 9);
const props = {
  mode: 'date',
  value: new Date(2025, 5, 1, 9),
  title: 'Start date',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('confirms a date after one dialog', () => {
    render(<AndroidDateTimePicker {...props} />);
    getDialog().onValueChange({}, pickedDate);
    expect(props.onConfirm).toHaveBeenCalledWith(pickedDate);
  });

  test('asks for the time on the picked date', () => {
    render(<AndroidDateTimePicker {...props} mode="datetime" />);
    getDialog().onValueChange({}, pickedDate);
    expect(getDialog()).toMatchObject({ mode: 'time', value: pickedDate });
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('does not reopen on a render', () => {
    render(<AndroidDateTimePicker {...props} />);
    screen.rerender(<AndroidDateTimePicker {...props} value={pickedDate} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('cancels on dismissal', () => {
    render(<AndroidDateTimePicker {...props} />);
    getDialog().onDismiss();
    expect(props.onCancel).toHaveBeenCalled();
  });
});

describe('iOS', () => {
  test('confirms the selection with Done', () => {
    render(<IosDateTimePicker {...props} />);
    fireEvent(
      screen.UNSAFE_getByType('SystemPicker'),
      'valueChange',
      {},
      pickedDate,
    );
    fireEvent.press(screen.getByText('Done'));
    expect(props.onConfirm.mock.calls).toEqual([[pickedDate]]);
  });

  test('confirms the minimum date for an earlier value', () => {
    render(<IosDateTimePicker {...props} minimumDate={pickedDate} />);
    fireEvent.press(screen.getByText('Done'));
    expect(props.onConfirm).toHaveBeenCalledWith(pickedDate);
  });
});
