// Sticky patterns for text that holds digits or operators and is not arithmetic.

const YEAR = '(?:19\\d\\d|20(?!00)\\d\\d)';
export const RECENT_YEAR = '20[23]\\d';
export const MONTH = '(?:1[0-2]|0?[1-9])';
export const DAY = '(?:3[01]|[12]\\d|0?[1-9])';
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\\.?';
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th)?`;
const STREET_TYPE =
  'st|street|ave|avenue|rd|road|blvd|lane|ln|drive|dr|grove|terrace|crescent|hwy|close|court|ct|place|gardens';
const SIZED_NOUN =
  'inch|ft|foot|pan|dish|baking|stud|board|lumber|plywood|post|beam|photo|frame|rug|room';
const HYPHEN = '[-−]';
const RANGE_MARK = ' ?[-−~] ?';
export const MERIDIEM = '[ap]\\.?m\\.?(?![a-z])';
const NUMBER_END = '(?![\\d%円]|[.,:/]\\d| ?[+*×÷^] ?[\\d($]| x [\\d$]| @ \\$)';

function compileAlternatives(sources: Record<string, string>): RegExp {
  return new RegExp(Object.values(sources).join('|'), 'y');
}

export const LITERAL_AT_DIGIT = compileAlternatives({
  isoDate: `${YEAR}(?:/${MONTH}/|${HYPHEN}${MONTH}${HYPHEN})${DAY}(?:~${DAY}|${RANGE_MARK}${MONTH}/${DAY})?${NUMBER_END}`,
  yearLastDate: `${DAY}(?:/${DAY}/(?:${YEAR}|[23]\\d)|-${DAY}-${YEAR})${NUMBER_END}`,
  yearAndMonth: `${RECENT_YEAR}[-/]0[1-9]${NUMBER_END}`,
  monthAndYear: `(?<=[a-wyz:] )${MONTH}/${RECENT_YEAR}${NUMBER_END}`,
  dateRange: `${MONTH}/${DAY} ?~ ?(?:${MONTH}/)?${DAY}${NUMBER_END}`,
  japaneseDate: `(?:\\d{1,4}年 ?)?${MONTH}月 ?${DAY}(?:日?${RANGE_MARK}(?:${MONTH}月)?${DAY})?日`,
  dayAndMonthName: `${ORDINAL_DAY}(?:-${ORDINAL_DAY})? ${MONTH_NAME}(?:,? ${RECENT_YEAR}${NUMBER_END})?`,
  clockTime: `\\d{1,2}:\\d\\d(?::\\d\\d)?(?!\\d)(?: ?${MERIDIEM})?`,
  clockHour: `\\d{1,2} ?${MERIDIEM}`,
  japaneseClockTime: '\\d{1,2}時(?!間)(?:\\d{1,2}分|半)?',
  phoneOrCode: `0\\d{1,4}(?:${HYPHEN}\\d{1,12}){1,6}(?![\\d:])`,
  spacedPhone: '0\\d{1,4} (?:\\d{6}|\\d{3,4} \\d{3,4}(?: \\d{3}$)?)(?![\\d.,])',
  northAmericanPhone: `(?:1-)?\\d{3}-\\d{3}-\\d{4}${NUMBER_END}`,
  zeroPaddedCode: '\\d{1,8}[-−/]0\\d[-/\\d]*',
  postalCode: '\\d{3}-\\d{4}(?= ?[^ \\d]{1,4}[都道府県市区])',
  tyreSize: '\\d{3}/\\d\\d ?r\\d\\d',
  ratio: '\\d{1,2}(?:[:対]\\d{1,2})+(?![\\d.,])',
  nominalSize: `\\d{1,2}(?:x\\d{1,2}){1,2}(?:"|[ -](?:${SIZED_NOUN})s?\\b|(?= - [$€£]))`,
  lumberSize: '[1-4]x[2-8]s\\b',
  idiom:
    '(?:24/7|50/50|60/40|70/30|80/20|85/15|93/7)(?= (?!x )[a-z])|(?<=open )24/7|40[13]\\([kb]\\)',
  dottedVersion: '\\d{1,4}(?:\\.\\d{1,4}){2,3}(?![\\d円])',
  streetAddress: `\\d{1,2}丁目[-−\\d]*|(?:\\d{1,4}[-/])?\\d{1,5} (?:\\d{0,3}[a-z]+\\.? ){1,3}(?:${STREET_TYPE})\\b`,
});

export const LITERAL_AT_LETTER = compileAlternatives({
  url: '(?:https?://|www\\.)[^ ]*|[\\w.-]{1,64}\\.(?:com|org|net|jp)/[^ ]*',
  canadianPostalCode: '[a-z]\\d[a-z] \\d[a-z]\\d\\b',
  email: '[\\w.+-]{1,64}@[\\w-]{1,64}\\.[a-z][\\w.]*',
  dayAndMonth: `(?:by|on|due|until|ending|starting|commencing|w/[ce]) ${DAY}/${MONTH}${NUMBER_END}`,
  ageGroup: '(?:under|over) \\d\\d?s\\b',
  taxCode: 'tax code[a-z ,:]{1,20}\\d{3,4}[lmt]\\b',
  schoolGrade: '[小中高][1-6](?![\\d/.,万千百円])',
  serialNumber: 'no\\. ?[a-z]{0,3}\\d[^ ]*(?:(?: \\d+){2,}$)?',
  phone: '(?:tel|phone|fax|call|電話|電話番号)[ :.]*\\d+(?:[-−]\\d{2,4})+',
  monthNameAndYear: `${MONTH_NAME},? ${RECENT_YEAR}${NUMBER_END}`,
  monthNameAndDay:
    `${MONTH_NAME} ?${ORDINAL_DAY}(?:[-~]${ORDINAL_DAY}|(?:, ${ORDINAL_DAY}){2,})?${NUMBER_END}` +
    `(?:,? ${RECENT_YEAR}${NUMBER_END})?`,
});

export const LITERAL_AT_SYMBOL = compileAlternatives({
  maskedNumber: '\\*{4}[-* ]{0,16}\\d{4}(?![\\d.,円])',
  shortYear: "(?<![^ ])'\\d\\d(?![\\d.,])",
  rule: '[-−]{3,}|={2,}|\\*{2,}|\\+{3,}',
  numberSign: '[#№](?: (?=\\d))?[^ ()]+(?:(?: \\d{4}){2,}$)?',
  postalCode: '〒 ?[-−\\d]+',
  internationalPhone: '\\+\\d{1,3}[- ]\\(?\\d{1,4}\\)?[- ]\\d{3,4}[- ]\\d{4}(?!\\d)',
  areaCodePhone: '\\(\\d{2,4}\\) ?\\d{3,4}[- ]\\d{4}(?!\\d)',
});
