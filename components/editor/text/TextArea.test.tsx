import { screen, within } from '@testing-library/react-native';
import { Dimensions, Platform, TextInput } from 'react-native';

import { LIGHT_PALETTE, TRANSPARENT } from '@/constants/theme';
import {
  changeNoteText,
  getNoteInput,
  getNoteText,
  getResultTexts,
  getTextContent,
  renderEditor,
  selectText,
  typeNoteText,
} from '@/test/support/editorDriver';
import { advanceTime, pressButton } from '@/test/support/renderApp';

const IS_IOS = Platform.OS === 'ios';

function getLineCopies() {
  return screen.getAllByTestId('line-copy', { includeHiddenElements: true });
}

/** Returns the visible span, which is in a row on iOS and in the input on Android. */
function getSpan(text) {
  return (IS_IOS ? getLineCopies() : [getNoteInput()]).flatMap((parent) =>
    within(parent).queryAllByText(text, { includeHiddenElements: true }),
  )[0];
}

describe('alignment', () => {
  it('gives the input and the rows the same text', async () => {
    await renderEditor('買い物\n\n牛乳 228円 \n');
    expect(getLineCopies().map(getTextContent)).toEqual(['買い物', '', '牛乳 228円 ', '']);
    expect(getNoteText()).toBe('買い物\n\n牛乳 228円 \n');
  });

  it('gives the input and the rows the same text metrics', async () => {
    await renderEditor('milk 228');
    const { style, allowFontScaling, textBreakStrategy } = getLineCopies()[0].props;
    const color = IS_IOS ? TRANSPARENT : style.color;
    expect(getNoteInput()).toHaveStyle({ ...style, color });
    expect(getNoteInput().props).toMatchObject({ allowFontScaling, textBreakStrategy });
  });

  it('gives a title the same font weight in the input and its row', async () => {
    await renderEditor('買い物');
    const spans = [getNoteInput(), getLineCopies()[0]].map((parent) =>
      within(parent).getByText('買い物', { includeHiddenElements: true }),
    );
    const [inputWeight, rowWeight] = spans.map((span) => span.props.style?.fontWeight);
    expect(rowWeight).toBe(inputWeight);
  });

  it('scales the text with the system font size, in whole points', async () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.15 } });
    await renderEditor('milk 228');
    expect(getNoteInput()).toHaveStyle({ fontSize: 18, lineHeight: 34 });
  });
});

describe('typing', () => {
  it('keeps typed text unchanged across a recalculation and an autosave', async () => {
    await renderEditor();
    const typedText = 'ぎゅうにゅう　２２８えん ｶﾞ か\u3099\t';
    changeNoteText(typedText);
    expect(getNoteText()).toBe(typedText);
    await advanceTime(1000);
    expect(getNoteText()).toBe(typedText);
  });

  it('never sets the selection for typed text', async () => {
    await renderEditor('100\n200');
    selectText(3);
    changeNoteText('100え\n200');
    await advanceTime(1000);
    expect(TextInput.prototype.setSelection).not.toHaveBeenCalled();
    expect(getNoteInput()).not.toHaveProp('selection');
  });

  it('keeps the result of the edited line until the new one is ready', async () => {
    await renderEditor('milk 22');
    changeNoteText('milk 228');
    expect(getResultTexts()).toEqual(['22']);
  });

  it('moves results with their lines before the recalculation', async () => {
    await renderEditor('100\n200\n合計');
    changeNoteText('100\n\n200\n合計');
    expect(getResultTexts()).toEqual(['100', '', '200', '300']);
  });

  it('reads pasted CRLF and CR as line breaks', async () => {
    await renderEditor('100\r\n200\r合計');
    expect(getNoteText()).toBe('100\n200\n合計');
    expect(getResultTexts()).toEqual(['100', '200', '300']);
  });
});

describe('colouring', () => {
  it.each([
    ['Trip', IS_IOS ? { textShadowColor: LIGHT_PALETTE.text } : { fontWeight: '700' }],
    ['fare', { color: LIGHT_PALETTE.success }],
    ['900', { color: LIGHT_PALETTE.accent }],
    ['total', { color: LIGHT_PALETTE.warning }],
    ['// paid', { color: LIGHT_PALETTE.mutedText }],
  ])('styles "%s" in the render of the keystroke', async (text, expectedStyle) => {
    await renderEditor();
    changeNoteText('Trip\nfare = 900\ntotal // paid');
    expect(getSpan(text)).toHaveStyle(expectedStyle);
  });

  it('styles spans of the input only on Android, because iOS cannot restyle Japanese', async () => {
    await renderEditor('牛乳 228円');
    expect(within(getNoteInput()).queryAllByText('228円')).toHaveLength(IS_IOS ? 0 : 1);
  });

  it('colours only the number that is counted', async () => {
    await renderEditor('卵 10個入り 268円');
    expect(getSpan('268円')).toHaveStyle({ color: LIGHT_PALETTE.accent });
    expect(getSpan(/10個/)).not.toHaveStyle({ color: LIGHT_PALETTE.accent });
  });
});

describe('an unfinished line', () => {
  it('shows no "?" under the caret', async () => {
    await renderEditor('1200 ×');
    expect(getResultTexts()).toEqual(['']);
  });

  it('shows no "?" for a partly typed variable', async () => {
    await renderEditor('people = 4\n1200 ÷ pe');
    expect(getResultTexts()).toEqual(['4', '']);
  });

  it('shows "?" once the caret leaves', async () => {
    await renderEditor('1200 ×');
    await typeNoteText('1200 ×\n');
    expect(getResultTexts()).toEqual(['?', '']);
  });

  it('shows "?" once the keyboard closes', async () => {
    await renderEditor('1200 ×');
    await pressButton('Hide keyboard');
    expect(getResultTexts()).toEqual(['?']);
  });
});
