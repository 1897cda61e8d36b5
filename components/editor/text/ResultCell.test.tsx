import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import {
  changeNoteText,
  getNoteText,
  getResultTexts,
  longPressButton,
  pressButtons,
  renderEditor,
} from '@/test/support/editorDriver';
import { advanceTime, pressButton } from '@/test/support/renderApp';

describe('a result', () => {
  it('is copied by a tap, with a toast', async () => {
    await renderEditor('lunch 1,200 × 3');
    await pressButton('lunch: 3,600');
    expect(setStringAsync).toHaveBeenCalledWith('3,600');
    expect(screen.getByText('Copied 3,600')).toBeOnTheScreen();
  });

  it('is copied in full when it is too long for its cell', async () => {
    await renderEditor('10^27 + 1');
    await pressButton(/^10\^27/);
    expect(setStringAsync).toHaveBeenCalledWith('1,000,000,000,000,000,000,000,000,001');
  });

  it('reports a failed copy', async () => {
    await renderEditor('lunch 800');
    setStringAsync.mockRejectedValueOnce(new Error('Simulated clipboard failure.'));
    await pressButton('lunch: 800');
    expect(screen.getByText(/^Couldn’t copy/)).toBeOnTheScreen();
  });

  it('shows the tax rate that it includes', async () => {
    await renderEditor('bread 850 軽減');
    const cell = screen.getByRole('button', { name: 'bread: 918, Includes 8% tax' });
    expect(cell).toHaveTextContent('+8%918');
  });

  it('marks a typed total that differs from the sum', async () => {
    await renderEditor('100\n200\nTotal = 350');
    expect(screen.getByRole('button', { name: /the 350 that you typed/ })).toHaveTextContent(
      '≠300',
    );
  });
});

describe('a long press on a result', () => {
  it.each([
    [/^Copy without separators/, '3600'],
    ['Copy line with result', 'lunch 1,200 × 3  // = 3,600'],
  ])('offers %s', async (actionName, expectedText) => {
    await renderEditor('lunch 1,200 × 3');
    await longPressButton('lunch: 3,600');
    await pressButton(actionName);
    expect(setStringAsync).toHaveBeenCalledWith(expectedText);
  });

  it('inserts a live reference at the caret', async () => {
    await renderEditor('rent 900\n12 × ');
    await longPressButton('rent: 900');
    await pressButton(/^Insert “rent”/);
    await advanceTime(150);
    expect(getNoteText()).toBe('rent 900\n12 × rent');
    expect(getResultTexts()).toEqual(['900', '10,800']);
  });

  it('offers no reference to a line without a name or a label', async () => {
    await renderEditor('900\n12 × ');
    await longPressButton('900: 900');
    expect(screen.queryByRole('button', { name: /^Insert/ })).toBeNull();
  });
});

describe('the reason for a "?"', () => {
  it('applies the obvious fix', async () => {
    await renderEditor('1 kg\n500 g\n合計');
    await pressButtons(/can’t be calculated/, 'Change to “合計 to kg”');
    await advanceTime(150);
    expect(getResultTexts()).toEqual(['1 kg', '500 g', '1.5 kg']);
  });

  it('offers no fix that would revert a newer edit', async () => {
    await renderEditor('1 kg\n500 g\n合計');
    changeNoteText('1 kg\n500 g\n合計 // flour');
    await pressButton(/can’t be calculated/);
    expect(screen.queryByRole('button', { name: 'Change to “合計 to kg”' })).toBeNull();
  });

  it('moves the caret to the fault for editing', async () => {
    await renderEditor('price × 2\n100');
    await pressButtons(/can’t be calculated/, 'Edit the line', 'Equals');
    expect(getNoteText()).toBe('price= × 2\n100');
  });
});
