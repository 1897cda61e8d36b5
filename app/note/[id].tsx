import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorFallback } from '@/components/editor/EditorFallback';
import { NoteEditorScreen } from '@/components/editor/NoteEditorScreen';
import { useNoteStore } from '@/context/StoresContext';

export default function NoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const status = useNoteStore((state) => state.status);
  const note = useNoteStore((state) => state.notes.get(id));
  if (!note || note.deletedAt) return <EditorFallback recordType="note" status={status} />;
  return <NoteEditorScreen key={id} note={note} />;
}
