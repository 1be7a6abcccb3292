import { type ReactNode, useState } from 'react';

import type { ClassroomResponse } from '@/api/generated';

import { ClassroomTitle } from './ClassroomTitle';
import { ItemList } from './ItemList';
import { OwnerTools } from './OwnerTools';
import { SectionTabs } from './SectionTabs';

/** The body of a classroom for someone with access. */
export function ClassroomContent({ classroom }: { classroom: ClassroomResponse }): ReactNode {
  const { tabs } = classroom;
  const [chosenTabId, setChosenTabId] = useState<string>();
  const tabId = (tabs.find((tab) => tab.id === chosenTabId) ?? tabs[0])?.id;

  const header = (
    <>
      <ClassroomTitle title={classroom.title} totals={classroom.totals} />
      {classroom.access === 'owner' && (
        <OwnerTools tabId={tabId} requestCount={classroom.accessRequestCount} />
      )}
      <SectionTabs tabs={tabs} selectedId={tabId} onSelect={setChosenTabId} />
    </>
  );
  return <ItemList classroom={classroom} tabId={tabId} header={header} />;
}
