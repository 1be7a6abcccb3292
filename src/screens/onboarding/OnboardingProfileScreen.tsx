import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Role } from '@/api/generated';
import { JoinGymRequestSchema } from '@/api/generated/schemas.gen';
import { AccountDataSection } from '@/components/accountData/AccountDataSection';
import { type Rank, RankPicker } from '@/components/RankPicker';
import { Screen } from '@/components/Screen';
import {
  Button,
  ChoiceCard,
  Field,
  FormContent,
  FormTextField,
  type IconName,
  IconTile,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useMeQuery } from '@/queries/me';

import { OnboardingHeader } from './OnboardingHeader';
import { OnboardingIntroduction } from './OnboardingIntroduction';

const ROLE_ICONS: Record<Role, IconName> = {
  student: 'body-outline',
  coach: 'clipboard-outline',
  parent: 'heart-outline',
};

interface ProfileValues {
  displayName: string;
  role: Role;
  rank: Rank;
}

export function OnboardingProfileScreen({
  navigation,
}: ScreenProps<'OnboardingProfile'>): ReactNode {
  const { t } = useTranslation();
  const me = useMeQuery().data;
  const storedRank: Rank = { belt: me?.belt ?? null, stripes: me?.stripes ?? 0 };
  const { control, handleSubmit } = useForm<ProfileValues>({
    defaultValues: {
      displayName: me?.displayName,
      role: me?.role,
      rank: { ...storedRank, belt: storedRank.belt ?? 'white' },
    },
  });
  const selectedRole = useWatch({ control, name: 'role' });

  function openNextStep({ displayName, role, rank }: ProfileValues): void {
    const profile = { displayName, ...(role === 'parent' ? storedRank : rank) };
    if (role === 'coach') {
      navigation.navigate('CreateGym', { profile });
    } else {
      navigation.navigate('JoinGym', { profile, role });
    }
  }

  return (
    <Screen
      header={<OnboardingHeader />}
      footer={
        <Button
          label={t('common.continue')}
          trailingIcon="arrow-forward"
          onPress={handleSubmit(openNextStep)}
        />
      }
    >
      <FormContent>
        <OnboardingIntroduction />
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
          name="role"
          render={({ field }) => (
            <Field label={t('onboarding.role')} hint={t('onboarding.adultsOnly')}>
              {Object.values(Role).map((role) => (
                <ChoiceCard
                  key={role}
                  role="radio"
                  leading={<IconTile name={ROLE_ICONS[role]} />}
                  title={t(`roles.${role}`)}
                  subtitle={t(`onboarding.roleDescriptions.${role}`)}
                  isSelected={role === field.value}
                  onPress={() => field.onChange(role)}
                />
              ))}
            </Field>
          )}
        />
        {selectedRole !== 'parent' && (
          <Controller
            control={control}
            name="rank"
            render={({ field }) => <RankPicker value={field.value} onChange={field.onChange} />}
          />
        )}
        <AccountDataSection />
      </FormContent>
    </Screen>
  );
}
