import { screen } from '@testing-library/react-native';

import { openBlankNote, pressButtons, typeNoteText } from '@/test/support/editorDriver';
import { pressButton } from '@/test/support/renderApp';
import { renderSeededApp } from '@/test/support/seededApp';
import { getVisibleTexts, selectOption } from '@/test/support/tabActions';

const PARTY_NOTE = 'Party\nMeal 24,000円\nDrinks 2,200円\nKaraoke 8,500円';

async function openBreakdown(body, settings = {}) {
  const services = await renderSeededApp({ settings });
  await openBlankNote();
  await typeNoteText(body);
  await pressButton(/^Note total/);
  return services;
}

describe('bars', () => {
  it('lists the largest line first, each with its share', async () => {
    await openBreakdown(PARTY_NOTE);

    expect(getVisibleTexts(/^(Meal|Drinks|Karaoke|\d+%)$/).join(' ')).toBe(
      'Meal 69% Karaoke 24% Drinks 6%',
    );
  });

  it('groups the long tail', async () => {
    await openBreakdown('80\n70\n60\n50\n40\n3\n2\n1');

    expect(screen.getByText('3 other lines')).toBeOnTheScreen();
    expect(screen.getByText('6')).toBeOnTheScreen();
  });

  it('groups the discounts', async () => {
    await openBreakdown('Shoes 100\nCoupon -10\nPoints -5');

    expect(getVisibleTexts(/^(Discounts|-15)$/)).toEqual(['Discounts', '-15']);
  });

  it('does not show a small share as 0%', async () => {
    await openBreakdown('Rent 1,000\nGum 1');

    expect(screen.getByText('<1%')).toBeOnTheScreen();
  });

  it('says when every line is zero', async () => {
    await openBreakdown('Rent 0');

    expect(screen.getByRole('heading', { name: 'Nothing to add up' })).toBeOnTheScreen();
  });
});

describe('bill splitter', () => {
  it('rounds each share up to the step and shows the surplus', async () => {
    await openBreakdown(PARTY_NOTE);

    await pressButtons(...Array(4).fill('More people'));
    await selectOption('100');

    expect(getVisibleTexts(/^(Left over.*|5,800)$/)).toEqual(['Left over 100', '5,800']);
  });

  it('shows cents even when the decimal places setting hides them', async () => {
    await openBreakdown('Dinner $100', { decimals: 0 });

    await pressButton('More people');

    expect(getVisibleTexts(/^(Left over.*|33.34)$/)).toEqual(['Left over 0.02', '33.34']);
  });

  it('starts with the head count that the note defines', async () => {
    await openBreakdown('Meal 9,000円\n人数 = 3');

    expect(screen.getByText('3,000')).toBeOnTheScreen();
  });

  it('starts with the divisor of a total line', async () => {
    await openBreakdown('Meal 9,000円\n合計 ÷ 4');

    expect(getVisibleTexts(/^(Per person|2,250)$/)).toEqual(['Per person', '2,250']);
  });

  it('takes no fewer than one person', async () => {
    await openBreakdown(PARTY_NOTE);

    await pressButton('Fewer people');

    expect(screen.getByRole('button', { name: 'Fewer people' })).toBeDisabled();
  });

  it.each([
    ['a quantity', 'Flour 300 g\nSugar 100 g'],
    ['zero', 'Shoes 100\nRefund -100'],
    ['negative', 'Shoes 100\nRefund -150'],
  ])('is left out when the total is %s', async (_, body) => {
    await openBreakdown(body);

    expect(screen.getByRole('button', { name: 'Share result' })).toBeOnTheScreen();
    expect(screen.queryByText('Per person')).toBeNull();
  });
});

describe('sharing', () => {
  it('sends the lines, the total and the split as text', async () => {
    const { sharing } = await openBreakdown(PARTY_NOTE);
    await selectOption('100');

    await pressButton('Share result');

    expect(sharing.sharedTexts[0].split('\n')).toEqual([
      'Party',
      'Meal: 24,000',
      'Karaoke: 8,500',
      'Drinks: 2,200',
      'Total: 34,700',
      '',
      'Per person (2 people): 17,400',
      'Left over: 100',
    ]);
  });

  it('leaves the split out for one person', async () => {
    const { sharing } = await openBreakdown('Quote\nDesign 900');

    await pressButtons('Fewer people', 'Share result');

    expect(sharing.sharedTexts).toEqual(['Quote\nDesign: 900\nTotal: 900']);
  });

  it('says how many lines the total leaves out', async () => {
    const { sharing } = await openBreakdown('Design 900\nrate × 2');

    await pressButton('Share result');

    expect(sharing.sharedTexts[0]).toContain('1 line isn’t in this total.');
  });

  it('sends a quantity with its unit', async () => {
    const { sharing } = await openBreakdown('Cake\nFlour 1 kg\nSugar 500 g');

    await pressButton('Share result');

    expect(sharing.sharedTexts).toEqual(['Cake\nFlour: 1 kg\nSugar: 0.5 kg\nTotal: 1.5 kg']);
  });

  it('reports a failure', async () => {
    const { sharing } = await openBreakdown(PARTY_NOTE);
    sharing.isFailing = true;

    await pressButton('Share result');

    expect(screen.getByText('Couldn’t share. Try again.')).toBeOnTheScreen();
  });
});
