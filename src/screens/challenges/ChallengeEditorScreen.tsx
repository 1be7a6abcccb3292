import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChallengeResponse } from '@/api/generated';
import { ChallengeRequestSchema } from '@/api/generated/schemas.gen';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  ErrorNotice,
  Field,
  FormContent,
  FormStepper,
  FormTextField,
  ListCard,
  Pager,
} from '@/components/ui';
import { useGymToday } from '@/hooks/useGymToday';
import { addDays, DAYS_PER_WEEK, type IsoDate } from '@/lib/dates';
import { createId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/types';
import { useChallenge, useSaveChallenge } from '@/queries/challenges';
import { showToast } from '@/stores/toast';

import { DrillVideoField } from './DrillVideoField';
import { useWeekLabel } from './useWeekLabel';

const LIMITS = ChallengeRequestSchema.properties;
const DEFAULT_POINTS = 40;
const POINTS_STEP = 5;

interface ChallengeFormProps {
  challenge?: ChallengeResponse;
  initialWeekStart: IsoDate;
}

function ChallengeForm({ challenge, initialWeekStart }: ChallengeFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getWeekLabel = useWeekLabel();
  const today = useGymToday();
  const saveChallenge = useSaveChallenge();
  const [id] = useState(() => challenge?.id ?? createId());
  const [weekStart, setWeekStart] = useState(initialWeekStart);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      title: challenge?.title ?? '',
      instructions: challenge?.instructions ?? '',
      points: challenge?.points ?? DEFAULT_POINTS,
      video: challenge?.video ?? null,
    },
  });
  const videoControl = useController({
    control,
    name: 'video',
    rules: { required: t('challengeEditor.videoRequired') },
  });

  const submitForm = handleSubmit(({ video, ...fields }) => {
    if (video) {
      saveChallenge.mutate({ path: { id }, body: { ...fields, weekStart, videoId: video.id } });
    }
  });

  function handleSaved(): void {
    showToast(t('challengeEditor.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <StackHeader
          isForm
          title={challenge ? t('challengeEditor.edit') : t('challengeEditor.new')}
        />
      }
      footer={
        <>
          <ErrorNotice error={saveChallenge.error} />
          <Button label={t('common.save')} isBusy={saveChallenge.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormContent>
        {!challenge && (
          <Field label={t('challengeEditor.week')}>
            <ListCard>
              <Pager
                title={getWeekLabel(weekStart)}
                previousLabel={t('classes.previousWeek')}
                nextLabel={t('classes.nextWeek')}
                hasPrevious={weekStart > today}
                onStep={(direction) => setWeekStart(addDays(weekStart, direction * DAYS_PER_WEEK))}
              />
            </ListCard>
          </Field>
        )}
        <FormTextField
          control={control}
          name="title"
          label={t('videoEditor.title')}
          placeholder={t('challengeEditor.titleExample')}
          limits={LIMITS.title}
        />
        <DrillVideoField
          video={videoControl.field.value}
          errorMessage={videoControl.fieldState.error?.message}
          onChange={videoControl.field.onChange}
        />
        <FormStepper
          control={control}
          name="points"
          label={t('challengeEditor.points')}
          hint={t('challengeEditor.pointsHint')}
          limits={LIMITS.points}
          step={POINTS_STEP}
          unit={t('progress.xp')}
        />
        <FormTextField
          multiline
          control={control}
          name="instructions"
          label={t('challengeEditor.instructions')}
          limits={LIMITS.instructions}
        />
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty}
        isSaved={saveChallenge.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}

function ExistingChallengeForm({ challengeId }: { challengeId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={useChallenge(challengeId)}
      fallbackHeader={<StackHeader isForm title={t('challengeEditor.edit')} />}
    >
      {(challenge) => (
        <ChallengeForm challenge={challenge} initialWeekStart={challenge.weekStart} />
      )}
    </QueryScreen>
  );
}

export function ChallengeEditorScreen({
  route: { params },
}: ScreenProps<'ChallengeEditor'>): ReactNode {
  return 'challengeId' in params ? (
    <ExistingChallengeForm challengeId={params.challengeId} />
  ) : (
    <ChallengeForm initialWeekStart={params.weekStart} />
  );
}
