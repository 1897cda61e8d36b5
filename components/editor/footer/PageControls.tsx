import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import type { EditorStore } from '@/lib/editor/editorState';
import { hasTargetPage, type PageTarget } from '@/lib/editor/pages';

const ICON_BY_TARGET: Record<PageTarget, IconName> = {
  first: 'play-skip-back-outline',
  previous: 'chevron-back',
  next: 'chevron-forward',
  last: 'play-skip-forward-outline',
};
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** Renders nothing for a note that fits on one page. */
export const PageControls = memo(function PageControls({ editor }: { editor: EditorStore }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const page = useStore(editor, (state) => state.page);
  const lineCount = useStore(editor, (state) => state.lines.length);
  if (page.end - page.start === lineCount) return null;

  const renderButton = (target: PageTarget): ReactElement => (
    <IconButton
      icon={ICON_BY_TARGET[target]}
      label={t(`editor.pages.${target}`)}
      disabled={!hasTargetPage(lineCount, page, target)}
      onPress={() => editor.getState().showPage(target)}
    />
  );

  return (
    <View style={styles.bar}>
      {renderButton('first')}
      {renderButton('previous')}
      <View accessible style={styles.range}>
        <AppText variant="smallLabel" {...TEXT_PROPS}>
          {t('editor.pages.range', { first: page.start + 1, last: page.end })}
        </AppText>
        <AppText variant="caption" color="mutedText" {...TEXT_PROPS}>
          {t('editor.pages.lineCount', { lineCount })}
        </AppText>
      </View>
      {renderButton('next')}
      {renderButton('last')}
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  range: { flex: 1, alignItems: 'center' },
}));
