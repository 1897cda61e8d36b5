import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { MAX_CHROME_FONT_SCALE, SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import { useTemplateStore } from '@/context/StoresContext';
import type { Template } from '@/lib/storage/recordSchemas';

import { EditorLayout } from './EditorLayout';
import { useEditorStore } from './useEditorStore';

export function TemplateEditorScreen({ template }: { template: Template }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const saveTemplateBody = useTemplateStore((state) => state.saveTemplateBody);
  const { editor } = useEditorStore({
    body: template.body,
    saveBody: (body) => saveTemplateBody(template.id, body),
  });
  const notice = (
    <AppText
      variant="caption"
      color="accent"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.notice}
    >
      {t('editor.templateNotice')}
    </AppText>
  );
  return <EditorLayout editor={editor} title={template.name} notice={notice} />;
}

const useStyles = defineStyles((palette) => ({
  notice: { paddingHorizontal: SPACE.lg, paddingVertical: 6, backgroundColor: palette.accentTint },
}));
