import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { ScrollContent } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { ChildTimetable } from './ChildTimetable';

/** A stack screen, because a child's page also opens from the Student view, which has no Classes tab. */
export function ChildClassesScreen({ route }: ScreenProps<'ChildClasses'>): ReactNode {
  const { t } = useTranslation();
  const { childId, name } = route.params;
  return (
    <Screen header={<StackHeader title={`${t('tabs.classes')} · ${name}`} />}>
      <ScrollContent>
        <ChildTimetable childId={childId} />
      </ScrollContent>
    </Screen>
  );
}
