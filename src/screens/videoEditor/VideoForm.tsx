import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Controller, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type LabelResponse, type MediaResponse, System, VideoKind } from '@/api/generated';
import { VideoRequestSchema } from '@/api/generated/schemas.gen';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { OptionalSelect } from '@/components/OptionalSelect';
import { Screen } from '@/components/Screen';
import {
  Button,
  ErrorNotice,
  Field,
  FormContent,
  FormTextField,
  Notice,
  SegmentedControl,
  TextField,
} from '@/components/ui';
import { useMediaPicker } from '@/hooks/useMediaPicker';
import { createId } from '@/lib/ids';
import {
  useSaveVideo,
  useVideoUploader,
  type VideoChange,
  type VideoDraft,
} from '@/queries/videoUploads';
import { showToast } from '@/stores/toast';

import { AudienceFields } from './AudienceFields';
import { buildFormValues, buildVideoChange, validateChapterText } from './formValues';
import { SourceFields } from './SourceFields';

interface VideoFormProps {
  header: ReactNode;
  original: VideoChange;
  tabs: LabelResponse[];
  /** The saved video's file. */
  media?: MediaResponse | null;
  /** The stopped upload that this form corrects. */
  draft?: VideoDraft;
}

export function VideoForm({
  header,
  original,
  tabs,
  media = null,
  draft,
}: VideoFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveVideo = useSaveVideo();
  const { submitDraft, discardDraft } = useVideoUploader();
  const [isUploadStarted, setIsUploadStarted] = useState(false);
  const { control, handleSubmit, formState, setValue } = useForm({
    // `original` may come from the cache first. Its refetch updates the untouched fields.
    values: buildFormValues(original, draft?.upload),
    resetOptions: { keepDirtyValues: true },
  });
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: system } = useController({ control, name: 'system' });
  const isFileSource = useWatch({ control, name: 'source' }) === 'upload';
  const picker = useMediaPicker('library_video', (file) =>
    setValue(
      'upload',
      { mediaId: createId(), purpose: 'library_video', file },
      { shouldDirty: true, shouldValidate: true },
    ),
  );

  const submitForm = handleSubmit((values) => {
    const change = buildVideoChange(original, values);
    const upload = values.source === 'upload' ? values.upload : null;
    if (draft && draft.upload.mediaId !== upload?.mediaId) {
      discardDraft(draft);
    }
    if (upload) {
      void submitDraft({ ...change, upload });
      setIsUploadStarted(true);
    } else {
      saveVideo.mutate(change);
    }
  });

  function handleSaved(): void {
    showToast(isUploadStarted ? t('videoEditor.uploadStarted') : t('videoEditor.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={saveVideo.error} />
          {formState.errors.upload && (
            <Notice tone="danger" message={t('videoEditor.fileRequired')} />
          )}
          <Button
            label={t('common.save')}
            disabled={isFileSource && picker.isPicking}
            isBusy={saveVideo.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <SourceFields control={control} media={media} picker={picker} />
        <FormTextField
          control={control}
          name="title"
          label={t('videoEditor.title')}
          limits={VideoRequestSchema.properties.title}
        />
        <Field label={t('videoEditor.kind')}>
          <SegmentedControl
            label={t('videoEditor.kind')}
            options={Object.values(VideoKind)}
            getOptionLabel={(option) => t(`video.kinds.${option}`)}
            value={kind.value}
            onChange={kind.onChange}
          />
        </Field>
        <OptionalSelect
          label={t('videoEditor.system')}
          emptyLabel={t('videoEditor.noSystem')}
          options={Object.values(System)}
          getOptionLabel={(option) => t(`systems.${option}`)}
          value={system.value}
          onChange={system.onChange}
        />
        <AudienceFields control={control} tabs={tabs} />
        <Controller
          control={control}
          name="chapterText"
          rules={{
            validate: (text, { source, upload }) =>
              validateChapterText(t, text, source === 'link' || upload ? null : media?.durationSec),
          }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              multiline
              label={t('video.panels.chapters')}
              placeholder={t('videoEditor.chaptersExample')}
              hint={t('videoEditor.chaptersHint')}
              value={field.value}
              onChangeText={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('videoEditor.description')}
          limits={VideoRequestSchema.properties.description}
        />
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty}
        isSaved={saveVideo.isSuccess || isUploadStarted}
        onSaved={handleSaved}
      />
    </Screen>
  );
}
