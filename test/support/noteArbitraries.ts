import * as fc from 'fast-check';

const FRAGMENTS = [
  ...'0 1 2 7 12 100 1,200 0.5 1,5 2027 1/2 1/8 3万 二百 十 ½ 9:00 17:30'.split(' '),
  ...'+ - − × * / ÷ ^ ² ( ) = % @ $ ¥ 円 : , . ~ → ▲ √ # // ・ x'.split(' '),
  ...'a b 単価 tea rent of の to in per at off km g kg h 分 割 個 月 大さじ jan day'.split(' '),
  ...'合計 小計 平均 総合計 食費合計 total 前 税込 税抜 軽減 消費税 tax 割引 引き 半額 単位 切り上げ sqrt'.split(
    ' ',
  ),
  ...Array(25).fill(' '),
];

/** Lines of the language's own fragments in any order, which reach more of the parser than random characters. */
export const fragmentLine = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 12, size: 'max' })
  .map((fragments) => fragments.join(''));

/** Lines that define, shadow and read each other's names and sums. */
export const dependentLine = fc.constantFrom(
  ...`a = 1|a = 2 km|a = 1/0|b = a × 2|b = 合計|b = 小計|a + b|a -5|a 30|b-3|tea 300|tea - $4|tea × 2|rent 70
    |rent 1/0|rent + tea|5 kg|200 g|$3|4.50|100円|1000 税込|合計|小計|平均|総合計|合計 ÷ 2|合計 +tax|合計 300
    |合計 to g|小計 × 10%|食費合計|食費合計 × 2|前 + 1|消費税|割引 10%|現金 500|-----|Plan 2027|all for the old Trek 520
    |2 adults + 1 child|memo|`.split(/\s*\|/),
);
