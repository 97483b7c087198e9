import { Platform } from 'react-native';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ScheduleOption } from '@/components/schedule/schedule-option';
import { LanguageContext } from '@/contexts/locale-context';
import { DAY_MS, MINUTE_MS } from '@/domain/limits';
import type { Language } from '@/domain/models/primitives';

const NOW = new Date(2027, 0, 8, 10, 0).getTime();
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const openAndroidPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function renderOption(scheduledAt: number | null, language: Language = 'en') {
  const onChange = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <LanguageContext value={language}>
        <ScheduleOption scheduledAt={scheduledAt} onChange={onChange} />
      </LanguageContext>
    </SafeAreaProvider>,
  );
  await screen.findByRole('switch');
  return onChange;
}

/** Returns the props of the platform's own picker: a dialog on Android, and inline on iOS. */
async function openSystemPicker(fieldName: RegExp) {
  fireEvent.press(await screen.findByRole('button', { name: fieldName }));
  return Platform.OS === 'android'
    ? openAndroidPicker.mock.lastCall![0]
    : screen.UNSAFE_getAllByType(DateTimePicker).at(-1)!.props;
}

async function pickInSystemPicker(fieldName: RegExp, date: Date) {
  const pickerProps = await openSystemPicker(fieldName);
  await act(async () => pickerProps.onValueChange({}, date));
}

test('the system pickers set the date and the time', async () => {
  const onChange = await renderOption(null);
  fireEvent.press(screen.getByRole('switch'));
  await pickInSystemPicker(/^Date:/, new Date(2027, 1, 17, 3, 3));
  await pickInSystemPicker(/^Time:/, new Date(2027, 0, 1, 14, 45));
  fireEvent.press(screen.getByRole('button', { name: 'Set time' }));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 1, 17, 14, 45).getTime());
});

test('the time picker opens in the current year, whose UTC offset Hermes knows', async () => {
  await renderOption(null);
  fireEvent.press(screen.getByRole('switch'));

  expect((await openSystemPicker(/^Time:/)).value).toEqual(new Date(2027, 0, 1, 11));
});

test('"Tomorrow morning" is 09:00 in the device’s zone', async () => {
  const onChange = await renderOption(null);
  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await screen.findByRole('button', { name: 'Tomorrow morning' }));
  fireEvent.press(screen.getByRole('button', { name: 'Set time' }));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 9, 9).getTime());
});

test('in Persian the day is picked from a Jalali calendar', async () => {
  const onChange = await renderOption(null, 'fa');
  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await screen.findByLabelText(/^تاریخ:/));
  fireEvent.press(screen.getByLabelText('ماه بعد'));
  fireEvent.press(screen.getByLabelText(/ ۲۸ بهمن ۱۴۰۵$/));
  fireEvent.press(screen.getByLabelText('ثبت زمان'));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 1, 17, 11).getTime());
});

test.each([
  [-MINUTE_MS, /has passed/],
  [MINUTE_MS, /at least 2 minutes/],
  [90 * DAY_MS + MINUTE_MS, /within the next 90 days/],
])('a lead of %d ms shows its reason inline', async (leadMs, expectedReason) => {
  await renderOption(NOW + leadMs);
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});
