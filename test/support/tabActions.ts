import { fireEvent, screen } from '@testing-library/react-native';

import { getTextContent } from './editorDriver';
import { advanceTime, pressButton } from './renderApp';

export async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime();
}

export async function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

/** Types `text` into a dialog's field and presses Save. */
export async function submitField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
}

function getCardNamePattern(title) {
  return new RegExp(`^${title},`);
}

/** Returns the cards whose note has `title`. */
export function queryNoteCards(title) {
  return screen.queryAllByRole('button', { name: getCardNamePattern(title) });
}

export function getNoteCard(title) {
  return screen.getByRole('button', { name: getCardNamePattern(title) });
}

export async function swipeNoteCard(title, direction) {
  fireEvent(getNoteCard(title), 'swipeableWillOpen', direction);
  await advanceTime();
}

/** Returns the texts that match `pattern`, in the order of the element tree. */
export function getVisibleTexts(pattern) {
  return screen.queryAllByText(pattern).map(getTextContent);
}
