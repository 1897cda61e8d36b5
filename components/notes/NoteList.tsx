import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/CardList';
import { FLOATING_BUTTON_INSET } from '@/components/ui/FloatingButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { groupNotesByDate, type NoteGroup } from '@/lib/notes/groupNotesByDate';
import type { Note } from '@/lib/storage/recordSchemas';

import { DeleteNoteDialog } from './DeleteNoteDialog';
import { formatDateHeading, formatEditDate } from './formatNoteDates';
import { NoteRow } from './NoteRow';

type ListItem = NoteGroup | Note;

type Props = { notes: readonly Note[]; query: string; now: Date };

/** `notes` under their date headings. */
export const NoteList = memo(function NoteList({ notes, query, now }: Props): ReactElement {
  const { t } = useTranslation();
  const [noteIdToDelete, setNoteIdToDelete] = useState<string | null>(null);
  const items = useMemo(
    () => groupNotesByDate(notes, now).flatMap((group): ListItem[] => [group, ...group.notes]),
    [notes, now],
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('heading' in item) return <SectionLabel title={formatDateHeading(t, item.heading)} />;
    const dateText = formatEditDate(t, item.updatedAt, now);
    return <NoteRow note={item} dateText={dateText} query={query} onDelete={setNoteIdToDelete} />;
  }

  return (
    <>
      <CardList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => ('heading' in item ? item.key : item.id)}
        getItemType={(item) => ('heading' in item ? 'heading' : 'note')}
        bottomInset={FLOATING_BUTTON_INSET}
        scrollResetKey={query}
      />
      {noteIdToDelete !== null && (
        <DeleteNoteDialog noteId={noteIdToDelete} onDismiss={() => setNoteIdToDelete(null)} />
      )}
    </>
  );
});
