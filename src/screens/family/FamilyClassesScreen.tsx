import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyChildResponse } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { Chip, ChipGroup, Field, PageTitle, QueryView, ScrollContent } from '@/components/ui';
import { useChildren } from '@/queries/children';

import { ChildTimetable } from './ChildTimetable';
import { NoChildren } from './NoChildren';

export function FamilyClassesScreen(): ReactNode {
  const { t } = useTranslation();
  const childrenQuery = useChildren();
  const [selectedChildId, setSelectedChildId] = useState<string>();

  function renderTimetable(children: FamilyChildResponse[]): ReactNode {
    const selectedChild = children.find(({ id }) => id === selectedChildId) ?? children.at(0);
    if (!selectedChild) {
      return <NoChildren />;
    }
    return (
      <>
        <Field label={t('family.bookingFor')}>
          <ChipGroup scrollable>
            {children.map((child) => (
              <Chip
                key={child.id}
                role="radio"
                icon="happy-outline"
                label={child.name}
                isSelected={child === selectedChild}
                onPress={() => setSelectedChildId(child.id)}
              />
            ))}
          </ChipGroup>
        </Field>
        <ChildTimetable childId={selectedChild.id} />
      </>
    );
  }

  return (
    <Screen header={<TabHeader />}>
      <ScrollContent>
        <PageTitle title={t('tabs.classes')} />
        <QueryView query={childrenQuery}>{renderTimetable}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
