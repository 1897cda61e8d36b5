import { fireEvent, screen } from '@testing-library/react-native';

import { getNoteInput, openBlankNote } from './editorDriver';
import { advanceTime } from './renderApp';

export function queryBanner() {
  return screen.queryByRole('link', { name: /^Ad: / });
}

/** Opens a new note with the keyboard closed, the only state in which a banner can show. */
export async function openNoteAndEndEditing() {
  await openBlankNote();
  fireEvent(getNoteInput(), 'blur');
  await advanceTime();
}
