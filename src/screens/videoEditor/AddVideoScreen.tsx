import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryScreen';
import { StackHeader } from '@/components/StackHeader';
import { createId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/types';
import { useClassroom } from '@/queries/classrooms';
import { useMe } from '@/queries/me';
import type { VideoChange } from '@/queries/videoUploads';

import { VideoForm } from './VideoForm';

export function AddVideoScreen({ route }: ScreenProps<'AddVideo'>): ReactNode {
  const { t } = useTranslation();
  const { tabId = null, draft } = route.params ?? {};
  const classroomQuery = useClassroom(useMe().id);
  const [newVideo] = useState<VideoChange>(() => ({
    videoId: createId(),
    tabId,
    body: { title: '', audience: tabId ? 'subscribers' : 'gym' },
  }));
  const header = <StackHeader isForm title={t('videoEditor.add')} />;
  return (
    <QueryScreen query={classroomQuery} fallbackHeader={header}>
      {({ tabs }) => (
        <VideoForm header={header} original={draft ?? newVideo} tabs={tabs} draft={draft} />
      )}
    </QueryScreen>
  );
}
