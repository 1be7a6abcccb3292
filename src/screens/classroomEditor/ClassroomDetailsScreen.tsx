import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ClassroomResponse } from '@/api/generated';
import { ClassroomRequestSchema } from '@/api/generated/schemas.gen';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { ClassroomBanner } from '@/components/media/ClassroomBanner';
import { MediaUploadCard } from '@/components/media/UploadCard';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  ActionSheet,
  Button,
  Card,
  ErrorNotice,
  FormContent,
  FormTextField,
  ListCard,
  SwitchRow,
} from '@/components/ui';
import { useMediaUpload } from '@/hooks/useMediaUpload';
import { useClassroom, useUpdateClassroom } from '@/queries/classrooms';
import { useMe } from '@/queries/me';
import { showToast } from '@/stores/toast';

interface DetailsFormProps {
  classroom: ClassroomResponse;
  header: ReactNode;
}

function DetailsForm({ classroom, header }: DetailsFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateClassroom = useUpdateClassroom();
  const [isChoosingCover, setIsChoosingCover] = useState(false);
  const { coach, description, isListed, coverId, coverUrl } = classroom;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { title: classroom.title, description, isListed, cover: { coverId, coverUrl } },
  });
  const title = useWatch({ control, name: 'title' });
  const { field: coverField } = useController({ control, name: 'cover' });
  const { field: listedField } = useController({ control, name: 'isListed' });
  const upload = useMediaUpload('cover', (media) =>
    coverField.onChange({ coverId: media.id, coverUrl: media.imageUrl }),
  );
  const { picker } = upload;

  const submitForm = handleSubmit(({ cover, ...fields }) =>
    updateClassroom.mutate({ body: { ...fields, coverId: cover.coverId } }),
  );

  function handleSaved(): void {
    showToast(t('classroomEditor.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={updateClassroom.error} />
          <Button
            label={t('common.save')}
            disabled={picker.isPicking || upload.isUnfinished}
            isBusy={updateClassroom.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <Card gap="sm">
          <ClassroomBanner classroom={{ coach, title, ...coverField.value }} />
          <Button
            size="small"
            variant="secondary"
            icon="image-outline"
            label={t('classroomEditor.changeCover')}
            isBusy={picker.isPicking}
            onPress={() => setIsChoosingCover(true)}
          />
        </Card>
        {upload.isUnfinished && <MediaUploadCard upload={upload} />}
        <FormTextField
          control={control}
          name="title"
          label={t('videoEditor.title')}
          limits={ClassroomRequestSchema.properties.title}
          autoCapitalize="words"
        />
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('videoEditor.description')}
          hint={t('classroomEditor.descriptionHint')}
          limits={ClassroomRequestSchema.properties.description}
        />
        <ListCard>
          <SwitchRow
            title={t('classroomEditor.listing')}
            subtitle={t('classroomEditor.listingHint')}
            value={listedField.value}
            onChange={listedField.onChange}
          />
        </ListCard>
      </FormContent>
      {isChoosingCover && (
        <ActionSheet
          title={t('classroomEditor.changeCover')}
          onClose={() => setIsChoosingCover(false)}
          actions={[
            ...picker.actions,
            coverField.value.coverId !== null && {
              icon: 'trash-outline',
              label: t('classroomEditor.removeCover'),
              isDestructive: true,
              onPress: () => coverField.onChange({ coverId: null, coverUrl: null }),
            },
          ]}
        />
      )}
      <DiscardChangesGuard
        isDirty={formState.isDirty}
        isSaved={updateClassroom.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}

export function ClassroomDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const header = <StackHeader isForm title={t('classroomEditor.details')} />;
  return (
    <QueryScreen query={useClassroom(useMe().id)} fallbackHeader={header}>
      {(classroom) => <DetailsForm classroom={classroom} header={header} />}
    </QueryScreen>
  );
}
