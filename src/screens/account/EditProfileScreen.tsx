import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { JoinGymRequestSchema } from '@/api/generated/schemas.gen';
import { Avatar } from '@/components/Avatar';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { RankPicker } from '@/components/RankPicker';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, Column, ErrorNotice, FormContent, FormTextField } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useMe, useUpdateMe } from '@/queries/me';
import { showToast } from '@/stores/toast';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const updateMe = useUpdateMe();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { displayName: me.displayName, rank: { belt: me.belt, stripes: me.stripes } },
  });
  const typedName = useWatch({ control, name: 'displayName' });

  const submitForm = handleSubmit(({ displayName, rank }) =>
    updateMe.mutate({ body: { displayName, ...rank } }),
  );

  function handleSaved(): void {
    showToast(t('account.profileSaved'));
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader isForm title={t('account.editProfile')} />}
      footer={
        <>
          <ErrorNotice error={updateMe.error} />
          <Button label={t('common.save')} isBusy={updateMe.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormContent>
        <Column align="center">
          <Avatar size="extraLarge" person={{ ...me, displayName: typedName }} />
        </Column>
        <FormTextField
          control={control}
          name="displayName"
          label={t('account.name')}
          limits={JoinGymRequestSchema.properties.displayName}
          autoComplete="name"
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="rank"
          render={({ field }) => (
            <RankPicker
              value={field.value}
              onChange={field.onChange}
              isOptional={me.role === 'parent'}
            />
          )}
        />
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty}
        isSaved={updateMe.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}
