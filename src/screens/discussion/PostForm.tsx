import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostRequest, PostResponse } from '@/api/generated';
import { PostRequestSchema } from '@/api/generated/schemas.gen';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { ClipField } from '@/components/media/ClipField';
import { InlineClip } from '@/components/player/InlineVideo';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  ErrorNotice,
  Field,
  FormContent,
  TextField,
} from '@/components/ui';
import { useMediaUpload } from '@/hooks/useMediaUpload';
import { useValidators } from '@/hooks/useValidators';
import { useClassroom } from '@/queries/classrooms';
import { fetchPostStream } from '@/queries/posts';
import { showToast } from '@/stores/toast';

import { useMentionInput } from './useMentionInput';
import { buildPostRequest, type PostValues } from './usePostDraft';

interface PostFormProps {
  kind: 'post' | 'reply';
  coachId: string;
  editedPost?: PostResponse;
  values: PostValues;
  /** True if leaving would lose changes to `values`. */
  isDirty?: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  onChange: (changes: Partial<PostValues>) => void;
  onSubmit: (request: PostRequest) => void;
}

export function PostForm({
  kind,
  coachId,
  editedPost,
  values,
  isDirty = false,
  mutation,
  onChange,
  onSubmit,
}: PostFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { validateText } = useValidators();
  const upload = useMediaUpload('clip');
  const [isVideoRemoved, setIsVideoRemoved] = useState(false);
  const { inputRef, handleChangeText, suggestions } = useMentionInput(coachId, values, onChange);
  const categories = useClassroom(coachId).data?.categories;
  const isCategoryDeleted = categories?.every(({ id }) => id !== values.categoryId);
  const categoryId = isCategoryDeleted ? undefined : values.categoryId;
  const existingMedia = isVideoRemoved ? null : editedPost?.media;
  const mediaId = (existingMedia ?? upload.media)?.id;
  const errorMessage = validateText(values.body, PostRequestSchema.properties.body);
  const isEmpty = values.body.trim() === '' && !mediaId;

  function handleSaved(): void {
    showToast(editedPost ? t('postEditor.saved') : t('postEditor.posted'));
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader isForm title={t(`discussion.${kind}.${editedPost ? 'edit' : 'new'}`)} />}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          {suggestions}
          <Button
            label={editedPost ? t('common.save') : t('postEditor.submit')}
            disabled={isEmpty || !!errorMessage || upload.picker.isPicking || upload.isUnfinished}
            isBusy={mutation.isPending}
            onPress={() => onSubmit(buildPostRequest({ ...values, categoryId }, mediaId))}
          />
        </>
      }
    >
      <FormContent>
        {kind === 'post' && !!categories?.length && (
          <Field label={t('postEditor.category')}>
            <ChipGroup scrollable>
              {categories.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === categoryId}
                  onPress={() => onChange({ categoryId: id })}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
        <TextField
          ref={inputRef}
          multiline
          label={t(`discussion.${kind}.field`)}
          placeholder={kind === 'post' ? t('postEditor.placeholder') : undefined}
          hint={t('postEditor.mentionHint')}
          errorMessage={errorMessage}
          value={values.body}
          onChangeText={handleChangeText}
        />
        {editedPost && existingMedia ? (
          <Card gap="xs">
            <InlineClip
              media={existingMedia}
              title={t('video.title')}
              loadStream={() => fetchPostStream(editedPost.id)}
            />
            <Button
              size="small"
              variant="dangerText"
              label={t('postEditor.removeVideo')}
              onPress={() => setIsVideoRemoved(true)}
            />
          </Card>
        ) : (
          <ClipField upload={upload} label={t('postEditor.addVideo')} />
        )}
      </FormContent>
      <DiscardChangesGuard
        isDirty={isDirty || isVideoRemoved || upload.file !== undefined}
        isSaved={mutation.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}
