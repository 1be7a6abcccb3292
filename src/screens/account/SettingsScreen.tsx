import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestorePurchasesButton } from '@/components/RestorePurchasesButton';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { ScrollContent, Text } from '@/components/ui';
import { ViewSwitcher } from '@/components/ViewSwitcher';

import { ChildrenSection } from './ChildrenSection';
import { GymDetailsSection } from './GymDetailsSection';
import { LegalSection } from './LegalSection';
import { MembershipSection } from './MembershipSection';
import { PreferencesSection } from './PreferencesSection';
import { ReminderSection } from './ReminderSection';
import { SafetySection } from './SafetySection';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('account.settings')} />}>
      <ScrollContent>
        <ViewSwitcher />
        <ChildrenSection />
        <GymDetailsSection />
        <PreferencesSection />
        <ReminderSection />
        <SafetySection />
        <MembershipSection />
        <RestorePurchasesButton variant="text" size="small" icon="refresh" />
        <LegalSection />
        <SignOutButton />
        <Text variant="secondary" color="muted" align="center">
          {t('account.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
