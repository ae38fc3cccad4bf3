import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeField } from '@/native/date-time-field';

import { renderView } from './support/render-view';

const mockOpenDialog = jest.fn();

function mockDialogModule() {
  return { open: (options) => mockOpenDialog(options) };
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialogModule());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialogModule());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('@/components/common/icon', () => ({ Icon: () => null }));

function renderField(mode, value) {
  const onChange = jest.fn();
  renderView(<DateTimeField mode={mode} label="Pickup" value={value} hasError={false} onChange={onChange} />);
  return onChange;
}

/** Opens the picker, selects `isoText`, and returns what the native side was given. */
function selectInstant(isoText) {
  const result = { timestamp: Date.parse(isoText), utcOffset: 0 };
  mockOpenDialog.mockResolvedValue({ ...result, action: 'dateSetAction' });
  fireEvent.press(screen.getByRole('button'));
  if (Platform.OS === 'android') return mockOpenDialog.mock.lastCall[0];

  const wheels = screen.UNSAFE_getByProps({ displayIOS: 'spinner' });
  wheels.props.onChange({ nativeEvent: result });
  return { value: wheels.props.date, timeZoneName: wheels.props.timeZoneName };
}

test('the picker opens on the value, in UTC', () => {
  renderField('date', '2027-03-28');

  const nativeOptions = selectInstant('2027-03-29T12:00Z');

  expect(nativeOptions).toMatchObject({ value: Date.parse('2027-03-28T12:00Z'), timeZoneName: 'UTC' });
});

test.each([
  ['date', '2027-03-27', '2027-03-28T12:00Z', '2027-03-28'],
  ['time', '09:00', '2000-01-01T01:30Z', '01:30'],
])('a selected %s is reported as wall text', async (mode, value, selectedInstant, expectedValue) => {
  const onChange = renderField(mode, value);

  selectInstant(selectedInstant);

  await waitFor(() => expect(onChange.mock.calls).toEqual([[expectedValue]]));
});

test.each([
  ['date', '2027-03-14', /^Pickup, Sun,? 14 Mar 2027$/],
  ['time', '02:30', /^Pickup, 0?2:30$/],
  ['time', '', /^Pickup, Choose$/],
])('the %s field with value "%s" names it in its label', (mode, value, expectedLabel) => {
  renderField(mode, value);

  expect(screen.getByRole('button')).toHaveAccessibleName(expectedLabel);
});

test('opening an empty field fills it only on iOS, whose wheels have no OK button', async () => {
  const onChange = renderField('time', '');
  mockOpenDialog.mockResolvedValue({ action: 'dismissedAction' });

  fireEvent.press(screen.getByRole('button'));

  await waitFor(() => expect(onChange.mock.calls).toEqual(Platform.OS === 'ios' ? [['12:00']] : []));
});
