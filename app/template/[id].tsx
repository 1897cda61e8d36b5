import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorFallback } from '@/components/editor/EditorFallback';
import { TemplateEditorScreen } from '@/components/editor/TemplateEditorScreen';
import { useTemplateStore } from '@/context/StoresContext';

export default function TemplateRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const status = useTemplateStore((state) => state.status);
  const template = useTemplateStore((state) => state.templates.find((other) => other.id === id));
  if (!template) return <EditorFallback recordType="template" status={status} />;
  return <TemplateEditorScreen key={id} template={template} />;
}
