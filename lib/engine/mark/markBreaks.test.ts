import { getResultText } from '@/test/support/engineResults';

it.each([
  ['9:00〜18:00 休憩1時間', '8 h'],
  ['11:00〜20:00 / 休憩 90分', '7.5 h'],
  ['9:00〜17:00 休憩15分×2', '7.5 h'],
  ['Fri 7am-3pm, break 45min', '7.25 h'],
])('subtracts a break from working hours: %s', (line, expected) => {
  expect(getResultText(line)).toBe(expected);
});

it('subtracts a break once after a minus', () => {
  expect(getResultText('9:00〜18:00 − 休憩1時間')).toBe('8 h');
});

it('refuses a term that could add to the hours or to the break', () => {
  expect(getResultText('9:00〜18:00 休憩60分+15分')).toBe('?syntax');
});

it('refuses a break after a duration, which may exclude it already', () => {
  expect(getResultText('8時間 休憩1時間')).toBe('?syntax');
});
