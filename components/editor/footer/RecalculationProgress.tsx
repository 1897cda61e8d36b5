import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { applyOpacity } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import type { EditorStore } from '@/lib/editor/editorState';

/** A bar along its parent's top edge, while the results of a long note are stale. */
export function RecalculationProgress({ editor }: { editor: EditorStore }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  // In steps of 10%, so that most slices cause no render.
  const percent = useStore(editor, ({ progress }) =>
    progress === null ? null : Math.round(progress * 10) * 10,
  );
  if (percent === null) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('editor.footer.calculating')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: applyOpacity(palette.accent, 0.2),
  },
  bar: { height: 3, backgroundColor: palette.accent },
}));
