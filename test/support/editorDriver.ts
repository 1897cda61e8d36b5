import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { RECALCULATION_DELAY_MS } from '@/lib/editor/recalculation';

import { advanceTime, pressButton, renderApp } from './renderApp';

export function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

export function getNoteInput() {
  return screen.getByLabelText('Note text');
}

/** The text that the input holds, which for a long note is one page. */
export function getNoteText() {
  return getTextContent(getNoteInput());
}

/** One entry for each line on screen: its result, or '' when it shows none. */
export function getResultTexts() {
  return screen
    .getAllByTestId('line-row')
    .map((row) => getTextContent(within(row).queryByTestId('line-result') ?? ''));
}

export async function openLink(path) {
  act(() => router.push(path));
  await advanceTime();
}

export async function openBlankNote() {
  await pressButton('New note');
  await pressButton('Blank');
}

/** Replaces the input's text without waiting for its results. */
export function changeNoteText(text) {
  fireEvent.changeText(getNoteInput(), text);
}

/** Replaces the input's text and waits for its results. */
export async function typeNoteText(text) {
  changeNoteText(text);
  await advanceTime(RECALCULATION_DELAY_MS);
}

/** Launches the app, types `text` into a new note and returns the app's services. */
export async function renderEditor(text = '', serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await openBlankNote();
  await typeNoteText(text);
  return services;
}

export function selectText(start, end = start) {
  fireEvent(getNoteInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

export async function longPressButton(name) {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await advanceTime();
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}
