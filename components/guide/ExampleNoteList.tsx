import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { getNoteTitle } from '@/lib/notes/noteSummary';

import { ExampleNoteSheet } from './ExampleNoteSheet';

const EXAMPLE_NOTES = [
  { name: 'shopping', icon: 'cart-outline', iconColor: 'success' },
  { name: 'splitBill', icon: 'people-outline', iconColor: 'accent' },
  { name: 'budget', icon: 'wallet-outline', iconColor: 'info' },
  { name: 'recipe', icon: 'restaurant-outline', iconColor: 'warning' },
  { name: 'estimate', icon: 'briefcase-outline', iconColor: 'accent' },
  { name: 'shifts', icon: 'time-outline', iconColor: 'success' },
] as const;

type Props = {
  /** Called once an example has become a note or a template. */
  onDone: () => void;
};

export function ExampleNoteList({ onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const [previewBody, setPreviewBody] = useState<string | null>(null);
  return (
    <>
      <SettingsSection>
        {EXAMPLE_NOTES.map(({ name, ...iconProps }) => {
          const body = t(`exampleNotes.${name}.body`);
          return (
            <SettingsRow
              key={name}
              {...iconProps}
              title={getNoteTitle(body)}
              description={t(`exampleNotes.${name}.description`)}
              onPress={() => setPreviewBody(body)}
            />
          );
        })}
      </SettingsSection>
      {previewBody !== null && (
        <ExampleNoteSheet
          body={previewBody}
          onDone={onDone}
          onDismiss={() => setPreviewBody(null)}
        />
      )}
    </>
  );
}
