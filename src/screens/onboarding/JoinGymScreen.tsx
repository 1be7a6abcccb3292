import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { JoinGymRequestSchema } from '@/api/generated/schemas.gen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, EmptyState, FormContent, FormTextField } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ScreenProps } from '@/navigation/types';
import { useJoinGym } from '@/queries/gyms';

export function JoinGymScreen({ route }: ScreenProps<'JoinGym'>): ReactNode {
  const { profile, role } = route.params;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const joinGym = useJoinGym();
  const { control, handleSubmit } = useForm({ defaultValues: { inviteCode: '' } });
  const submitForm = handleSubmit(({ inviteCode }) =>
    joinGym.mutate({ body: { ...profile, role, inviteCode } }),
  );

  return (
    <Screen
      header={<StackHeader title={t('onboarding.yourGym')} />}
      footer={
        <Button label={t('onboarding.join')} isBusy={joinGym.isPending} onPress={submitForm} />
      }
    >
      <FormContent>
        <EmptyState
          icon="key"
          title={t('onboarding.joinTitle')}
          message={t('onboarding.joinMessage')}
        />
        <FormTextField
          control={control}
          name="inviteCode"
          label={t('gym.inviteCode')}
          limits={JoinGymRequestSchema.properties.inviteCode}
          errorMessage={joinGym.error ? getErrorMessage(joinGym.error) : undefined}
          variant="heading"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </FormContent>
    </Screen>
  );
}
