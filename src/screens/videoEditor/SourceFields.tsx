import { type ReactNode, useState } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MediaResponse } from '@/api/generated';
import {
  ActionSheet,
  Card,
  Chevron,
  Column,
  Field,
  IconTile,
  RowContent,
  SegmentedControl,
  TextField,
} from '@/components/ui';
import { useFileSizeLabel } from '@/hooks/useFileSizeLabel';
import type { MediaPicker } from '@/hooks/useMediaPicker';

import { findVideoLink, type VideoFormValues } from './formValues';

interface SourceFieldsProps {
  control: Control<VideoFormValues>;
  /** The file that the saved video has. */
  media: MediaResponse | null;
  picker: MediaPicker;
}

function FileField({ control, media, picker }: SourceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const getSizeLabel = useFileSizeLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The form shows this rule's error beside Save, because a card cannot take focus.
  const { field } = useController({
    control,
    name: 'upload',
    rules: { required: media === null },
  });

  function getTexts(): { title: string; subtitle: string } {
    const file = field.value?.file;
    if (picker.isPicking) {
      return { title: t('upload.preparing'), subtitle: t('upload.preparingMessage') };
    }
    if (file) {
      return { title: file.name, subtitle: getSizeLabel(file.sizeBytes) };
    }
    return media
      ? { title: t('videoEditor.replaceFile'), subtitle: t('videoEditor.replaceFileMessage') }
      : { title: t('videoEditor.chooseFile'), subtitle: t('videoEditor.chooseFileMessage') };
  }

  const failureMessage =
    media?.failure && !field.value ? t(`video.failures.${media.failure}`) : undefined;
  return (
    <Field label={t('videoEditor.chooseFile')} isLabelHidden errorMessage={failureMessage}>
      <Card highlighted={!media} onPress={() => setIsSheetOpen(true)}>
        <RowContent
          {...getTexts()}
          leading={
            field.value ? (
              <IconTile name="film" color="success" />
            ) : (
              <IconTile name="cloud-upload" />
            )
          }
          trailing={<Chevron />}
        />
      </Card>
      {isSheetOpen && (
        <ActionSheet
          title={t('videoEditor.chooseFile')}
          actions={picker.actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

export function SourceFields({ control, media, picker }: SourceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: source } = useController({ control, name: 'source' });
  return (
    <Column gap="md">
      <SegmentedControl
        label={t('videoEditor.source')}
        options={['upload', 'link'] as const}
        getOptionLabel={(option) => t(`videoEditor.sources.${option}`)}
        value={source.value}
        onChange={source.onChange}
      />
      {source.value === 'upload' ? (
        <FileField control={control} media={media} picker={picker} />
      ) : (
        <Controller
          control={control}
          name="link"
          rules={{ validate: (text) => !!findVideoLink(text) || t('videoEditor.linkInvalid') }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('videoEditor.link')}
              hint={t('videoEditor.linkHint')}
              icon="link"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              value={field.value}
              onChangeText={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      )}
    </Column>
  );
}
