import type { Language } from '@/locales';

type SampleContent = {
  notes: { ageInHours: number; body: string }[];
  templates: { name: string; body: string }[];
};

const JAPANESE_CONTENT: SampleContent = {
  notes: [
    {
      ageInHours: 0,
      body: `週末の買い物
予算 = 5千円

牛乳 228円
卵 10個入り 268円
納豆 88 × 3
刺身 680円の半額
フライパン 1,980 税込
駅前のパン屋で明日の朝ごはん用の食パン 850 軽減
単価 × 2
合計

残り = 予算 − 合計
※ポイントは来週使う`,
    },
    {
      ageInHours: 1.4,
      body: '新年会の精算\nコース 4,000円×6人\n飲み物 550×4\n2次会 カラオケ 8,500円\n合計',
    },
    {
      ageInHours: 48,
      body: '今月の家計簿\n家賃 7万2千円\n電気 9,800円\n通信 4,180円\n食費 38,528円\n合計',
    },
    {
      ageInHours: 96,
      body: `パウンドケーキ
倍率 = 1.5
薄力粉 100g × 倍率
バター 100g × 倍率
砂糖 90g × 倍率
卵 100g × 倍率
合計`,
    },
    {
      ageInHours: 120,
      body: `金沢旅行の予算
人数 = 3
新幹線 14,380×2×人数
ホテル 9,800×2泊×人数
夕食 5,500×人数
海鮮丼 2,800×人数
バス 800×人数
美術館 450×人数
兼六園 320×人数
クーポン −6,000円
合計`,
    },
  ],
  templates: [
    { name: '割り勘', body: '割り勘\n人数 = 4\n食事 12,000円\n1人あたり 合計÷人数' },
    { name: '毎月の固定費', body: '毎月の固定費\n家賃 72,000\n通信 4,180\n合計' },
  ],
};

const ENGLISH_CONTENT: SampleContent = {
  notes: [
    {
      ageInHours: 0,
      body: `Weekend groceries
budget = 80

Oat milk $4.29
Yogurt $1.15 × 4
Coffee $12 − 25%
Frying pan $24 +tax
Sourdough from the bakery by the station $8.50
price × 2
total

left = budget − total
// use the points next week`,
    },
    {
      ageInHours: 1.4,
      body: `Lake weekend
people = 4
Cabin 145 × 2 nights
Dinner 120 + 18% tip
Kayaks 22 × people
total

Each pays total ÷ people`,
    },
    {
      ageInHours: 48,
      body: 'Monthly budget\nRent 1,450\nPower 96\nPhone 45\nGroceries 520\ntotal',
    },
    {
      ageInHours: 96,
      body: `Pound cake
scale = 1.5
Flour 100 g × scale
Butter 100 g × scale
Sugar 90 g × scale
Eggs 100 g × scale
total`,
    },
    {
      ageInHours: 120,
      body: `Kanazawa trip
people = 3
Train 14,380 × 2 × people
Hotel 9,800 × 2 nights × people
Dinner 5,500 × people
Market lunch 2,800 × people
Bus pass 800 × people
Museum 450 × people
Garden 320 × people
Coupon -6,000
total`,
    },
  ],
  templates: [
    { name: 'Split bill', body: 'Split bill\npeople = 4\nMeal 120\nEach pays total ÷ people' },
    { name: 'Fixed costs', body: 'Fixed costs\nRent 1,450\nPhone 45\ntotal' },
  ],
};

export const SAMPLE_CONTENT: Record<Language, SampleContent> = {
  ja: JAPANESE_CONTENT,
  en: ENGLISH_CONTENT,
};
