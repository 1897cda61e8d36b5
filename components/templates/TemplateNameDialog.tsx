import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type FieldValidation, TextFieldDialog } from '@/components/ui/TextFieldDialog';
import { MAX_TEMPLATE_NAME_LENGTH, templateNameSchema } from '@/lib/storage/recordSchemas';

type Props = {
  title: string;
  /** Truncated to the longest valid name. */
  initialName: string;
  /** Called after `onDismiss`, with a valid name. */
  onSubmit: (name: string) => void;
  onDismiss: () => void;
};

export function TemplateNameDialog({ initialName, ...dialogProps }: Props): ReactElement {
  const { t } = useTranslation();

  function validateName(text: string): FieldValidation {
    const result = templateNameSchema.safeParse(text);
    if (result.success) return { value: result.data };
    const isEmpty = result.error.issues[0].message === 'empty';
    return {
      errorMessage: isEmpty
        ? t('templates.nameEmpty')
        : t('templates.nameTooLong', { maxLength: MAX_TEMPLATE_NAME_LENGTH }),
    };
  }

  return (
    <TextFieldDialog
      {...dialogProps}
      label={t('templates.nameLabel')}
      initialText={[...initialName].slice(0, MAX_TEMPLATE_NAME_LENGTH).join('')}
      validateText={validateName}
    />
  );
}
