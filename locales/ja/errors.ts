import type { ErrorCause } from '@/lib/engine';

export const errors: Record<ErrorCause, string> = {
  missingOperand: '「{{first}}」の続きがありません。後ろに数を入力するか、削除してください。',
  missingOperator: '「{{first}}」と「{{second}}」の間に記号がありません。× や + を入れてください。',
  unexpectedToken:
    'この位置の「{{first}}」は計算できません。もとになる数を入力するか、削除してください。',
  unclosedParenthesis: '「{{first}}」のかっこが閉じていません。後ろに ) を入力してください。',
  decimalComma:
    '「{{first}}」のカンマが桁区切りの位置にありません。小数は 1.5 のように書いてください。',
  invalidNumeral: '「{{first}}」を数として読めません。12,000 のように数字で書いてください。',
  multipleAmounts:
    'この行には「{{first}}」と「{{second}}」の2つの数があります。+ × ÷ でつなぐか、行を分けてください。',
  unmarkedNumber:
    '「{{first}}」を計算に入れるかわかりません。入れるなら 円 や単位をつけ、メモなら行の先頭に ※ をつけてください。',
  mixedFraction:
    '「{{first}}」と「{{second}}」がひとつの数かわかりません。帯分数は {{first}}と{{second}} と書いてください。',
  countInSum: '「{{first}}」は数量なので金額に足せません。後ろに × と単価を入力してください。',
  priceBasisInLabel: '「{{first}}」を計算に入れるには、198円/100g × 350g のように書いてください。',
  ambiguousDash:
    '「{{first}}」が引き算か区切りかわかりません。引き算なら − に、区切りなら : に変えてください。',
  ambiguousTimeRange:
    '「{{first}}」の終わりが午前か午後かわかりません。17:30 や 翌5:30 のように書いてください。',
  unknownFunction: '「{{first}}」は使えません。使える関数は sqrt、abs、round、floor、ceil です。',
  nonRealResult: '「{{first}}」はマイナスの数のルートになります。0以上の数にしてください。',
  lineTooLong: 'この行は{{first}}文字を超えています。改行して分けると計算できます。',
  nestingTooDeep: 'かっこなどの入れ子が{{first}}段を超えています。複数の行に分けてください。',
  zeroDivisor: '「{{first}}」は0で割っています。割る数を0以外にしてください。',
  emptyAverage: '「{{first}}」を出す数がありません。上の行に数を書いてください。',
  undefinedName: '「{{first}}」の値がまだありません。上の行に {{first}} = … と書いてください。',
  failedName: '「{{first}}」を決めている行が計算できていません。先にその行を直してください。',
  noPreviousResult:
    '「{{first}}」で使う結果がありません。上の行に計算を書くか、その行を直してください。',
  incompatibleUnits:
    '「{{first}}」と「{{second}}」の単位が合いません。同じ種類の単位をつけてください。',
  incompatibleConversion:
    '「{{first}}」に「{{second}}」は使えません。3 kg → g のように同じ種類の単位で換算してください。',
  quantityProduct:
    '「{{first}}」と「{{second}}」の両方に単位があります。かけ算ではどちらかの単位を消してください。',
  quantityNotAllowed:
    '税・累乗・ルートは単位のない数に使えます。「{{first}}」を消すか、金額に 円 をつけてください。',
  periodMismatch:
    '「{{first}}」と「{{second}}」の期間が違います。980円/月 × 3ヶ月 のようにそろえてください。',
  currencyMismatch:
    '「{{first}}」と「{{second}}」は通貨が違います。$20 × 150円 のようにレートをかけてください。',
  currencyConversion:
    '「{{first}}」には為替レートが必要です。$20 × 150円 のようにレートをかけてください。',
  mixedUnitsInTotal:
    '上の行の単位がそろっていません（{{first}}）。「合計 to {{second}}」と書くと換算して合計します。',
  mixedDimensionsInTotal:
    '上の行をひとつの単位で合計できません（{{first}}）。種類ごとに合計するか、含めない行の先頭に ※ をつけてください。',
  tooLarge: '「{{first}}」は大きすぎます。10^30 未満の数にしてください。',
  tooSmall: '「{{first}}」は小さすぎます。10^-100 以上の数にしてください。',
};
