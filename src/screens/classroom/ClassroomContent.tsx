import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassroomResponse } from '@/api/generated';

import { ClassroomTitle } from './ClassroomTitle';
import { DiscussionFeed } from './DiscussionFeed';
import { ItemList } from './ItemList';
import { OwnerTools } from './OwnerTools';
import { SectionTabs } from './SectionTabs';

export const DISCUSSION_TAB_ID = 'discussion';

interface ClassroomContentProps {
  classroom: ClassroomResponse;
  chosenTabId: string | undefined;
  onChooseTab: (tabId: string) => void;
}

/** The body of a classroom for someone with access. */
export function ClassroomContent({
  classroom,
  chosenTabId,
  onChooseTab,
}: ClassroomContentProps): ReactNode {
  const { t } = useTranslation();
  const { tabs } = classroom;
  const isDiscussion = chosenTabId === DISCUSSION_TAB_ID;
  const tabId = (tabs.find((tab) => tab.id === chosenTabId) ?? tabs[0])?.id;

  const header = (
    <>
      <ClassroomTitle title={classroom.title} totals={classroom.totals} />
      {classroom.access === 'owner' && (
        <OwnerTools tabId={tabId} requestCount={classroom.accessRequestCount} />
      )}
      <SectionTabs
        tabs={[...tabs, { id: DISCUSSION_TAB_ID, name: t('discussion.title') }]}
        selectedId={isDiscussion ? DISCUSSION_TAB_ID : tabId}
        onSelect={onChooseTab}
      />
    </>
  );
  return isDiscussion ? (
    <DiscussionFeed classroom={classroom} header={header} />
  ) : (
    <ItemList classroom={classroom} tabId={tabId} header={header} />
  );
}
