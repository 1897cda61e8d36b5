import { getResultText } from '@/test/support/engineResults';

it.each([
  ['9:00〜18:00 休憩1時間', '8 h'],
  ['11:00〜20:00 / 休憩 90分', '7.5 h'],

  ['Fri 7am-3pm, break 45min', '7.25 h'],
])('subtracts a break from working hours: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});

it('subtracts a break once after a minus', () => {
  expect(getResultText('9:00〜18:00 − 休憩1時間')).toBe('8 h');
});

it.each([
  '9:00〜18:00 休憩60分+15分',
  '9:00〜18:00 休憩1時間 × 5日',
  '1200 × 9:00〜18:00 休憩1時間',
])('refuses arithmetic that could apply to the hours or to the break: %s', (line) => {
  expect(getResultText(line)).toBe('?syntax');
});

it.each([
  '9:00〜13:00 休憩 なし 4時間',
  '9am-5pm paid break 30min',
  '12:00〜13:00 休憩 60分',
  '9:00〜12:00 休憩 13:00〜15:00',
])('refuses a duration that is no unpaid break: %s', (line) => {
  expect(getResultText(line)).toBe('?syntax');
});

it('refuses a break after a duration, which may exclude it already', () => {
  expect(getResultText('8時間 休憩1時間')).toBe('?syntax');
});
