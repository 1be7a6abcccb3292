import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChildResponse } from '@/api/generated';
import { ChildRankRequestSchema } from '@/api/generated/schemas.gen';
import { ChildIdentity } from '@/components/children/ChildIdentity';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { MessageButton } from '@/components/MessageButton';
import { StripePicker } from '@/components/RankPicker';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Card,
  ErrorNotice,
  FormContent,
  FormStepper,
  ListCard,
  ListRow,
  SwitchRow,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useSetChildRank } from '@/queries/children';
import { showToast } from '@/stores/toast';

import { ChildBeltField } from './ChildBeltField';

const [PROGRESS_LIMITS] = ChildRankRequestSchema.properties.beltProgressPct.anyOf;
const PROGRESS_STEP_PCT = 5;

export function ChildRankScreen({ navigation, route }: ScreenProps<'ChildRank'>): ReactNode {
  const { child } = route.params;
  const { t } = useTranslation();
  const setChildRank = useSetChildRank();
  const { control, handleSubmit, formState, setValue } = useForm({
    defaultValues: {
      belt: child.belt,
      stripes: child.stripes,
      hasProgress: typeof child.beltProgressPct === 'number',
      progressPct: child.beltProgressPct ?? 0,
    },
  });
  const [belt, stripes, hasProgress, progressPct] = useWatch({
    control,
    name: ['belt', 'stripes', 'hasProgress', 'progressPct'],
  });
  // `progressPct` is NaN while its field is empty.
  const rank = { belt, stripes, beltProgressPct: hasProgress ? progressPct || 0 : null };

  const submitForm = handleSubmit(() =>
    setChildRank.mutate({ path: { id: child.id }, body: rank }),
  );

  function startNewBelt(newBelt: ChildResponse['belt']): void {
    setValue('belt', newBelt, { shouldDirty: true });
    setValue('stripes', 0, { shouldDirty: true });
    setValue('progressPct', 0, { shouldDirty: true });
  }

  function handleSaved(): void {
    showToast(t('kids.rankSaved', { name: child.name }));
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('children.detailTitle')}
          action={<MessageButton memberId={child.parent.id} label={t('kids.messageParent')} />}
        />
      }
      footer={
        <>
          <ErrorNotice error={setChildRank.error} />
          <Button label={t('kids.saveRank')} isBusy={setChildRank.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormContent>
        <Card highlighted>
          <ChildIdentity child={{ ...child, ...rank }} />
        </Card>
        <ChildBeltField age={child.age} value={belt} onChange={startNewBelt} />
        <StripePicker
          value={stripes}
          onChange={(value) => setValue('stripes', value, { shouldDirty: true })}
        />
        <ListCard>
          <SwitchRow
            icon="trending-up"
            title={t('kids.trackProgress')}
            value={hasProgress}
            onChange={(value) => setValue('hasProgress', value, { shouldDirty: true })}
          />
        </ListCard>
        {hasProgress && (
          <FormStepper
            control={control}
            name="progressPct"
            label={t('children.progress')}
            limits={PROGRESS_LIMITS}
            step={PROGRESS_STEP_PCT}
            unit="%"
          />
        )}
        <ListCard>
          <ListRow
            icon="checkmark-done"
            title={t('attendance.title')}
            subtitle={t('children.attendanceCount', { count: child.recentAttendanceCount })}
            onPress={() => navigation.navigate('Attendance', { attendeeId: child.id })}
          />
          <ListRow
            icon="person-outline"
            title={child.parent.displayName}
            subtitle={t('roles.parent')}
            onPress={() => navigation.navigate('StudentDetail', { studentId: child.parent.id })}
          />
        </ListCard>
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty}
        isSaved={setChildRank.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}
