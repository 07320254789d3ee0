import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderInApp } from '@/testing/render';
import { DateTimeInput } from './date-time-input';

// The library's own JavaScript runs. Only the native dialog behind it is stood in for.
const mockDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/androidUtils', () => ({
  getOpenPicker: (mode) => (options) => mockDialog({ mode, ...options }),
  validateAndroidProps() {},
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));

/** Opens the picker, turns it to `moment` if one is given, and confirms or backs out. Resolves to where it opened. */
async function turnPicker(label, { moment, confirm }) {
  const field = screen.getByRole('button', { name: label });
  if (Platform.OS === 'android') {
    mockDialog.mockImplementation(async ({ mode, value }) => ({
      action: confirm ? `${mode}SetAction` : 'dismissedAction',
      timestamp: moment?.getTime() ?? value,
    }));
    await act(async () => fireEvent.press(field));
    return new Date(mockDialog.mock.lastCall[0].value);
  }
  fireEvent.press(field);
  const picker = screen.getByTestId('ios-picker');
  const openedAt = new Date(picker.props.date);
  if (moment) fireEvent(picker, 'change', { nativeEvent: { timestamp: moment.getTime() } });
  fireEvent.press(screen.getByRole('button', { name: confirm ? 'Done' : 'Close' }));
  expect(screen.queryByTestId('ios-picker')).toBeNull();
  return openedAt;
}

async function renderInput(mode, value) {
  const onChange = jest.fn();
  renderInApp(<DateTimeInput mode={mode} label="Start" value={value} onChange={onChange} />);
  // The icon draws again once its font has loaded.
  await act(async () => {});
  return onChange;
}

test("a date opens on its value, and is chosen in the phone's own zone", async () => {
  const onChange = await renderInput('date', '2099-03-05');
  expect(screen.getByText('Thu 5 Mar 2099')).toBeOnTheScreen();
  const openedAt = await turnPicker('Start', { moment: new Date(2099, 2, 9, 0, 15), confirm: true });
  expect(openedAt.getDate()).toBe(5);
  expect(onChange.mock.calls).toEqual([['2099-03-09']]);
});

test('a time opens on its value, and is chosen on the 24-hour clock', async () => {
  const onChange = await renderInput('time', '09:05');
  const openedAt = await turnPicker('Start', { moment: new Date(2099, 2, 9, 18, 30), confirm: true });
  expect([openedAt.getHours(), openedAt.getMinutes()]).toEqual([9, 5]);
  expect(onChange.mock.calls).toEqual([['18:30']]);
});

test('confirming an untouched picker takes the whole hour that it offers', async () => {
  const onChange = await renderInput('time', '');
  expect(screen.getByText('Choose a time')).toBeOnTheScreen();
  await turnPicker('Start', { confirm: true });
  expect(onChange).toHaveBeenCalledWith(expect.stringMatching(/^\d\d:00$/));
});

test('backing out changes nothing', async () => {
  const onChange = await renderInput('date', '2099-03-05');
  await turnPicker('Start', { moment: new Date(2099, 2, 9), confirm: false });
  expect(onChange).not.toHaveBeenCalled();
});
