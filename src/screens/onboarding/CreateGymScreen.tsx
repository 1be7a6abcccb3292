import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CreateGymRequestSchema } from '@/api/generated/schemas.gen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, EmptyState, ErrorNotice, FormContent, FormTextField } from '@/components/ui';
import { getDeviceLocale } from '@/i18n';
import { getDeviceTimeZone, getTimeZoneCity } from '@/lib/timeZones';
import type { ScreenProps } from '@/navigation/types';
import { useCreateGym } from '@/queries/gyms';

export function CreateGymScreen({ route }: ScreenProps<'CreateGym'>): ReactNode {
  const { t } = useTranslation();
  const createGym = useCreateGym();
  const timeZone = getDeviceTimeZone();
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
  const submitForm = handleSubmit(({ name }) =>
    createGym.mutate({
      body: { ...route.params.profile, name, timeZone, locale: getDeviceLocale() },
    }),
  );

  return (
    <Screen
      header={<StackHeader title={t('onboarding.yourGym')} />}
      footer={
        <>
          <ErrorNotice error={createGym.error} />
          <Button
            label={t('onboarding.create')}
            isBusy={createGym.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormContent>
        <EmptyState
          icon="business"
          title={t('onboarding.createTitle')}
          message={t('onboarding.createMessage')}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('gym.name')}
          hint={t('onboarding.timeZoneHint', { city: getTimeZoneCity(timeZone) })}
          limits={CreateGymRequestSchema.properties.name}
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </FormContent>
    </Screen>
  );
}
