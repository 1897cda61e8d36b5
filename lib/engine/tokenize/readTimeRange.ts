import { divideDecimals } from '../values/decimal';
import { createValue } from '../values/value';
import { UNIT_BY_SYMBOL } from '../vocabulary/units';

import { matchPattern } from './characters';
import { MERIDIEM } from './literalPatterns';
import { createToken, type Token } from './token';

const HOUR_MINUTES = 60;
const HALF_DAY_MINUTES = 12 * HOUR_MINUTES;
const DAY_MINUTES = 24 * HOUR_MINUTES;

/** Captures 午前 or 午後, the hour, the minute part and am or pm. Hours run to 29, as in shift tables. */
const CLOCK = `(午[前後])?([012]?\\d)(:[0-5]\\d|時(?!間)(?:[0-5]?\\d分|半)?)?(?![\\d:])( ?${MERIDIEM})?`;
const TIME_RANGE = new RegExp(`${CLOCK} *(?:[-−~→]|to|から) *翌?${CLOCK}`, 'y');

type Clock = {
  minutes: number;
  hasMeridiem: boolean;
  isBareNumber: boolean;
  isTwelveHour: boolean;
};

function parseClock([prefix, hour = '', minutePart, suffix]: (string | undefined)[]): Clock {
  const meridiem = prefix ?? suffix?.trim()[0];
  const minute = minutePart?.endsWith('半') ? 30 : Number(minutePart?.replace(/\D/g, '') ?? 0);
  const minutes = Number(hour) * HOUR_MINUTES + minute;
  const offset = meridiem === 'p' || meridiem === '午後' ? HALF_DAY_MINUTES : 0;
  return {
    minutes: meridiem ? (minutes % HALF_DAY_MINUTES) + offset : minutes,
    hasMeridiem: meridiem !== undefined,
    isBareNumber: !meridiem && !minutePart,
    isTwelveHour: !meridiem && !hour.startsWith('0') && Number(hour) <= 12,
  };
}

/** Reads 9:00〜17:30 or 9am-5pm as a duration in hours. */
export function readTimeRange(text: string, start: number): Token | null {
  const match = matchPattern(TIME_RANGE, text, start);
  if (!match) return null;
  const from = parseClock(match.slice(1, 5));
  const to = parseClock(match.slice(5, 9));
  // A bare first hour, as in 9-5pm, must touch the dash; in "Day 1 - 9:00" it is not a time.
  if (to.isBareNumber || (from.isBareNumber && /^\d+ +[-−]/.test(match[0]))) return null;

  // With one am or pm, the other time is the reading that gives the shorter range.
  const isInferred = (from.hasMeridiem && to.isTwelveHour) || (from.isTwelveHour && to.hasMeridiem);
  const cycle = isInferred ? HALF_DAY_MINUTES : DAY_MINUTES;
  const difference = to.minutes - from.minutes;
  const minutes = difference === cycle ? cycle : (difference + 2 * DAY_MINUTES) % cycle;

  const token = createToken('amount', text, start, start + match[0].length);
  token.value = createValue(divideDecimals(minutes, HOUR_MINUTES), UNIT_BY_SYMBOL.h);
  // 9:00-5:30 is 8.5 h on a 12-hour clock and 20.5 h on a 24-hour clock.
  const hasTwoReadings = difference < 0 && from.isTwelveHour && to.isTwelveHour;
  if (minutes === 0 || (hasTwoReadings && !token.text.includes('翌'))) {
    token.errorCause = 'ambiguousTimeRange';
  }
  return token;
}
