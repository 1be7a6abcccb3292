import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CreateChildRequestSchema } from '@/api/generated/schemas.gen';
import { Avatar } from '@/components/Avatar';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Column,
  ErrorNotice,
  FormContent,
  FormStepper,
  FormTextField,
  Notice,
} from '@/components/ui';
import { createId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/types';
import { useCreateChild, useUpdateChild } from '@/queries/children';
import { showToast } from '@/stores/toast';

const LIMITS = CreateChildRequestSchema.properties;
const DEFAULT_AGE = 8;

export function ChildEditorScreen({ navigation, route }: ScreenProps<'ChildEditor'>): ReactNode {
  const child = route.params?.child;
  const { t } = useTranslation();
  const createChild = useCreateChild();
  const updateChild = useUpdateChild();
  // One id per form, so that a retry after a lost response creates no second child.
  const [newChildId] = useState(createId);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: child?.name ?? '', age: child?.age ?? DEFAULT_AGE },
  });
  const typedName = useWatch({ control, name: 'name' });
  const saveChild = child ? updateChild : createChild;

  const submitForm = handleSubmit((values) =>
    child
      ? updateChild.mutate({ path: { id: child.id }, body: values })
      : createChild.mutate({ body: { id: newChildId, ...values } }),
  );

  function handleSaved(): void {
    showToast(child ? t('children.saved') : t('children.added', { name: createChild.data?.name }));
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader isForm title={t(child ? 'children.editTitle' : 'children.add')} />}
      footer={
        <>
          <ErrorNotice error={saveChild.error} />
          <Button
            label={t(child ? 'common.save' : 'children.submit')}
            isBusy={saveChild.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <Column align="center">
          <Avatar
            size="extraLarge"
            person={{ id: child?.id ?? newChildId, displayName: typedName }}
          />
        </Column>
        <FormTextField
          control={control}
          name="name"
          label={t('children.name')}
          limits={LIMITS.name}
          autoFocus={!child}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <FormStepper control={control} name="age" label={t('children.age')} limits={LIMITS.age} />
        <Notice icon="lock-closed" message={t('children.formNotice')} />
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty}
        isSaved={saveChild.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}
