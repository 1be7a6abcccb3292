import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardResponse } from '@/api/generated';
import { InviteCodeCard } from '@/components/InviteCodeCard';
import { ListCard, ListRow, SectionHeader, SelectionMark } from '@/components/ui';
import { useMe } from '@/queries/me';
import { defineAccountValue } from '@/stores/accountValues';

const isChecklistHidden = defineAccountValue<boolean>('isSetupChecklistHidden');

/** The invite code until a student joins, and the first steps until all are done or hidden. */
export function SetupChecklist({
  dashboard: { setup, studentCount },
}: {
  dashboard: DashboardResponse;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: userId, gym } = useMe();
  const isHidden = isChecklistHidden.useValue(userId);
  const steps = [
    { name: 'class', isDone: setup.hasClass, open: () => navigate('AddClass') },
    { name: 'game', isDone: setup.hasGame, open: () => navigate('GameEditor') },
    { name: 'video', isDone: setup.hasVideo, open: () => navigate('AddVideo') },
  ] as const;
  return (
    <>
      {studentCount === 0 && gym.inviteCode && (
        <InviteCodeCard gymName={gym.name} inviteCode={gym.inviteCode} />
      )}
      {!isHidden && steps.some((step) => !step.isDone) && (
        <>
          <SectionHeader
            title={t('setup.title')}
            action={{
              label: t('setup.hide'),
              onPress: () => isChecklistHidden.setValue(userId, true),
            }}
          />
          <ListCard>
            {steps.map(({ name, isDone, open }) => (
              <ListRow
                key={name}
                leading={<SelectionMark isSelected={isDone} />}
                title={t(`setup.steps.${name}`)}
                subtitle={isDone ? t('common.done') : t(`setup.hints.${name}`)}
                onPress={isDone ? undefined : open}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
