import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CreateGymRequestSchema } from '@/api/generated/schemas.gen';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Cover,
  ErrorNotice,
  FormContent,
  FormTextField,
  SelectField,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { getTimeZoneCity } from '@/lib/timeZones';
import type { ScreenProps } from '@/navigation/types';
import { useUpdateGym } from '@/queries/gyms';
import { useMe } from '@/queries/me';
import { showToast } from '@/stores/toast';

const EXAMPLE_CLASS_TIME = '18:00';

export function EditGymScreen({ navigation, route }: ScreenProps<'EditGym'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { gym } = useMe();
  const updateGym = useUpdateGym();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: gym.name } });
  const typedName = useWatch({ control, name: 'name' });
  const timeZone = route.params?.timeZone ?? gym.timeZone;

  const submitForm = handleSubmit(({ name }) => updateGym.mutate({ body: { name, timeZone } }));

  function handleSaved(): void {
    showToast(t('gymSettings.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader isForm title={t('gymSettings.title')} />}
      footer={
        <>
          <ErrorNotice error={updateGym.error} />
          <Button label={t('common.save')} isBusy={updateGym.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormContent>
        <Cover label={getTimeZoneCity(timeZone)} title={typedName.trim() || gym.name} />
        <FormTextField
          control={control}
          name="name"
          label={t('gym.name')}
          limits={CreateGymRequestSchema.properties.name}
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="done"
        />
        <SelectField
          icon="globe-outline"
          label={t('gymSettings.timeZone')}
          valueLabel={getTimeZoneCity(timeZone)}
          hint={t('gymSettings.timeZoneHint', { time: formatter.formatTime(EXAMPLE_CLASS_TIME) })}
          onPress={() => navigation.navigate('TimeZone', { timeZone })}
        />
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty || timeZone !== gym.timeZone}
        isSaved={updateGym.isSuccess}
        onSaved={handleSaved}
      />
    </Screen>
  );
}
