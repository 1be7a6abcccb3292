import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TextLimits } from '@/hooks/useValidators';

import { Button, ConfirmSheet, ErrorNotice, FormTextField, Sheet } from './ui';

interface TextEntrySheetProps {
  title: string;
  subtitle?: string;
  label: string;
  initialText: string;
  limits: TextLimits;
  multiline?: boolean;
  isSaving: boolean;
  error: unknown;
  onSave: (text: string) => void;
  onClose: () => void;
  /** Further actions, below Save. */
  children?: ReactNode;
}

/** Edits one text. It asks before a changed text is dismissed. */
export function TextEntrySheet({
  title,
  subtitle,
  initialText,
  isSaving,
  error,
  onSave,
  onClose,
  children,
  ...fieldProps
}: TextEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues } = useForm({ defaultValues: { text: initialText } });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submitForm = handleSubmit(({ text }) => onSave(text));

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => (getValues('text') === initialText ? onClose() : setIsConfirmingDiscard(true))}
    >
      <FormTextField
        {...fieldProps}
        autoFocus
        control={control}
        name="text"
        onSubmitEditing={fieldProps.multiline ? undefined : submitForm}
      />
      <ErrorNotice error={error} />
      <Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
      {children}
    </Sheet>
  );
}
