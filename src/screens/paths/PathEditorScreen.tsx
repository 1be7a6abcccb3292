import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type PathResponse, System } from '@/api/generated';
import { PathRequestSchema } from '@/api/generated/schemas.gen';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { OptionalSelect } from '@/components/OptionalSelect';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, ErrorNotice, FormContent, FormTextField } from '@/components/ui';
import { createId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/types';
import { usePath, useSavePath } from '@/queries/paths';
import { showToast } from '@/stores/toast';

import { buildPathValues, buildStepRequests } from './formValues';
import { StepsEditor } from './StepsEditor';

const LIMITS = PathRequestSchema.properties;

function PathForm({ path }: { path?: PathResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savePath = useSavePath();
  const [id] = useState(() => path?.id ?? createId());
  const { minItems, maxItems } = LIMITS.steps;
  const { control, handleSubmit, formState } = useForm({ defaultValues: buildPathValues(path) });
  const systemControl = useController({
    control,
    name: 'system',
    rules: { required: t('validation.required') },
  });
  const stepsControl = useController({
    control,
    name: 'steps',
    rules: {
      validate: ({ length }) =>
        (length >= minItems && length <= maxItems) ||
        t('pathEditor.stepLimits', { minItems, maxItems }),
    },
  });

  const submitForm = handleSubmit(({ system, steps, ...texts }) => {
    if (system) {
      savePath.mutate({
        path: { id },
        body: { ...texts, system, steps: buildStepRequests(steps) },
      });
    }
  });

  function handleSaved(): void {
    showToast(t('pathEditor.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader isForm title={path ? t('pathEditor.edit') : t('pathEditor.new')} />}
      footer={
        <>
          <ErrorNotice error={savePath.error} />
          <Button label={t('common.save')} isBusy={savePath.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormContent>
        <FormTextField
          control={control}
          name="title"
          label={t('videoEditor.title')}
          limits={LIMITS.title}
        />
        <OptionalSelect
          label={t('videoEditor.system')}
          emptyLabel={t('pathEditor.systemPlaceholder')}
          options={Object.values(System)}
          getOptionLabel={(system) => t(`systems.${system}`)}
          value={systemControl.field.value}
          onChange={systemControl.field.onChange}
          errorMessage={systemControl.fieldState.error?.message}
        />
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('videoEditor.description')}
          limits={LIMITS.description}
        />
        <StepsEditor
          steps={stepsControl.field.value}
          errorMessage={stepsControl.fieldState.error?.message}
          onChange={stepsControl.field.onChange}
        />
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty}
        isSaved={savePath.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}

function ExistingPathForm({ pathId }: { pathId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={usePath(pathId)}
      fallbackHeader={<StackHeader isForm title={t('pathEditor.edit')} />}
    >
      {(path) => <PathForm path={path} />}
    </QueryScreen>
  );
}

export function PathEditorScreen({ route }: ScreenProps<'PathEditor'>): ReactNode {
  return route.params ? <ExistingPathForm pathId={route.params.pathId} /> : <PathForm />;
}
