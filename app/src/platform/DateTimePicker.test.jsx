import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DateTimePicker } from './DateTimePicker.jsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// Paper's buttons start animations, which would otherwise outlive the test.
jest.useFakeTimers();

const SELECTED_DATE = new Date('2027-06-19T08:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 120 } };
const PROPS = {
  mode: 'date',
  value: new Date('2027-06-12T08:00:00Z'),
  maximumDate: new Date('2027-06-30T08:00:00Z'),
  timeZone: 'Europe/Warsaw',
  language: 'lv',
  labels: { title: 'Sākums', confirm: 'Gatavs', cancel: 'Atcelt' },
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};
const EXPECTED_OPTIONS = {
  mode: 'date',
  value: PROPS.value,
  maximumDate: PROPS.maximumDate,
  timeZoneName: 'Europe/Warsaw',
};

function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  render(<DateTimePicker {...PROPS} />, { wrapper: PaperProvider });
}

describe('DateTimePicker on iOS', () => {
  const getSpinnerProps = () => NativeDateTimePicker.mock.lastCall[0];

  beforeEach(() => renderPicker('ios'));

  it('shows the value in the given time zone', () => {
    expect(getSpinnerProps()).toMatchObject(EXPECTED_OPTIONS);
  });

  it('shows the title', () => {
    expect(screen.getByRole('header')).toHaveTextContent('Sākums');
  });

  it.each([
    ['en-GB', 'en'],
    ['lt', 'lt'],
  ])('uses the 24-hour locale %s for the language %s', (expectedLocale, language) => {
    screen.rerender(<DateTimePicker {...PROPS} language={language} />);

    expect(getSpinnerProps().locale).toBe(expectedLocale);
  });

  it('confirms the initial value when the spinner has not moved', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Gatavs' }));

    expect(PROPS.onConfirm.mock.calls).toEqual([[PROPS.value]]);
  });

  it('confirms the selected value', () => {
    act(() => getSpinnerProps().onValueChange(CHANGE_EVENT, SELECTED_DATE));
    fireEvent.press(screen.getByRole('button', { name: 'Gatavs' }));

    expect(PROPS.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('discards the selected value on cancel', () => {
    act(() => getSpinnerProps().onValueChange(CHANGE_EVENT, SELECTED_DATE));
    fireEvent.press(screen.getByRole('button', { name: 'Atcelt' }));

    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
    expect(PROPS.onConfirm).not.toHaveBeenCalled();
  });
});

describe('DateTimePicker on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => renderPicker('android'));

  it('shows the value in the given time zone', () => {
    expect(getDialogOptions()).toMatchObject(EXPECTED_OPTIONS);
  });

  it('uses 24-hour time and starts the week on Monday', () => {
    expect(getDialogOptions()).toMatchObject({ is24Hour: true, firstDayOfWeek: 1 });
  });

  it('labels the buttons', () => {
    expect(getDialogOptions()).toMatchObject({
      positiveButton: { label: 'Gatavs' },
      negativeButton: { label: 'Atcelt' },
    });
  });

  it('passes the selected value to the latest onConfirm', () => {
    const onConfirm = jest.fn();
    screen.rerender(<DateTimePicker {...PROPS} onConfirm={onConfirm} />);

    getDialogOptions().onValueChange(CHANGE_EVENT, SELECTED_DATE);

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it.each(['onDismiss', 'onError'])("calls onDismiss after the dialog's %s", callbackName => {
    getDialogOptions()[callbackName]();

    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when the parent renders', () => {
    screen.rerender(
      <DateTimePicker {...PROPS} value={new Date(PROPS.value)} onDismiss={jest.fn()} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('opens the dialog for a new mode', () => {
    screen.rerender(<DateTimePicker {...PROPS} mode="time" />);

    expect(getDialogOptions().mode).toBe('time');
  });

  it('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
