import { render } from '@testing-library/react-native';

import type { DatePicker } from './date-picker';

const mockIosPicker = jest.fn((_props) => null);
const mockAndroidPicker = { open: jest.fn(), dismiss: jest.fn() };

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: mockIosPicker,
  DateTimePickerAndroid: mockAndroidPicker,
}));

const { phoneDatePicker }: { phoneDatePicker: DatePicker } = require('./phone-date-picker');
const { Component } = phoneDatePicker;
const props = { value: '2027-03-28', language: 'pl', onChange: jest.fn(), onDismiss: jest.fn() };
const isAndroid = process.env.EXPO_OS === 'android';

function getNativeProps() {
  return (isAndroid ? mockAndroidPicker.open : mockIosPicker).mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('is a dialog on Android and inline on iOS', () => {
  expect(phoneDatePicker.presentation).toBe(isAndroid ? 'dialog' : 'inline');
});

test('starts on the given day in local time', () => {
  render(<Component {...props} />);

  expect(getNativeProps().value).toEqual(new Date(2027, 2, 28, 12));
});

test('reports the local day of a time just after midnight', () => {
  render(<Component {...props} />);

  getNativeProps().onValueChange({}, new Date(2028, 0, 1, 0, 15));

  expect(props.onChange).toHaveBeenCalledWith('2028-01-01');
});

if (isAndroid) {
  test.each(['onDismiss', 'onError'])('reports %s as a dismissal', (callbackName) => {
    render(<Component {...props} />);

    getNativeProps()[callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('opens the dialog once across re-renders', () => {
    render(<Component {...props} />).rerender(<Component {...props} onChange={jest.fn()} />);

    expect(mockAndroidPicker.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<Component {...props} />).unmount();

    expect(mockAndroidPicker.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  test('names months in the app language', () => {
    render(<Component {...props} />);

    expect(getNativeProps().locale).toBe('pl');
  });
}
