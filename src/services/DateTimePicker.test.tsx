import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '@/services/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { open } = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;

const INITIAL_TIME = new Date('2027-01-15T02:00:00Z');
const CHOSEN_DAY = new Date('2027-01-20T02:00:00Z');
const CHOSEN_TIME = new Date('2027-01-20T05:30:00Z');

function renderPicker() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DateTimePicker label="Release" value={INITIAL_TIME} {...callbacks} />);
  return callbacks;
}

function getOpenDialog() {
  return open.mock.lastCall[0];
}

if (Platform.OS === 'ios') {
  test('the wheels show Korea time', () => {
    renderPicker();

    expect(screen.getByLabelText('Release')).toHaveProp('timeZoneName', 'Asia/Seoul');
  });

  test('turning the wheels reports the time', () => {
    const { onChange } = renderPicker();

    screen.getByLabelText('Release').props.onValueChange({}, CHOSEN_TIME);

    expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
  });
} else {
  test('the time dialog opens on the chosen day, in Korea time', () => {
    renderPicker();

    getOpenDialog().onValueChange({}, CHOSEN_DAY);

    expect(getOpenDialog()).toMatchObject({
      mode: 'time',
      value: CHOSEN_DAY,
      timeZoneName: 'Asia/Seoul',
    });
  });

  test('confirming both dialogs reports the time once and closes the picker', () => {
    const { onChange, onClose } = renderPicker();

    getOpenDialog().onValueChange({}, CHOSEN_DAY);
    getOpenDialog().onValueChange({}, CHOSEN_TIME);

    expect(onChange.mock.calls).toEqual([[CHOSEN_TIME]]);
    expect(onClose).toHaveBeenCalled();
  });

  test('dismissing the time dialog keeps the value', () => {
    const { onChange, onClose } = renderPicker();

    getOpenDialog().onValueChange({}, CHOSEN_DAY);
    getOpenDialog().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });
}
