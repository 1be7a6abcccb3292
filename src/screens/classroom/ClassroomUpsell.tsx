import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassroomResponse } from '@/api/generated';
import { VideoListSkeleton } from '@/components/media/VideoListSkeleton';
import { VideoRow } from '@/components/media/VideoRow';
import {
  Badge,
  Card,
  QueryView,
  Row,
  ScrollContent,
  SectionHeader,
  StatRow,
  Text,
} from '@/components/ui';
import { UpsellCard } from '@/components/UpsellCard';
import { getFirstName } from '@/lib/text';
import { useClassroomPreviews } from '@/queries/classrooms';

import { ClassroomTitle } from './ClassroomTitle';

function ContentsCard({ classroom }: { classroom: ClassroomResponse }): ReactNode {
  const { t } = useTranslation();
  const { coach, description, totals, tabs } = classroom;
  return (
    <Card>
      {totals.length > 0 ? (
        <StatRow
          stats={totals.map(({ kind, itemCount }) => ({
            value: itemCount,
            label: t(`classroom.kindCounts.${kind}`, { count: itemCount }),
          }))}
        />
      ) : (
        <Text color="muted">
          {t('classroom.emptyMessage', { name: getFirstName(coach.displayName) })}
        </Text>
      )}
      {description ? <Text>{description}</Text> : null}
      {tabs.length > 1 && (
        <Row wrap>
          {tabs.map((tab) => (
            <Badge key={tab.id} label={tab.name} />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** The body of a classroom for someone without access. */
export function ClassroomUpsell({ classroom }: { classroom: ClassroomResponse }): ReactNode {
  const { t } = useTranslation();
  const previewsQuery = useClassroomPreviews(classroom.coach.id);
  return (
    <ScrollContent>
      <ClassroomTitle title={classroom.title} totals={classroom.totals} />
      <UpsellCard classroom={classroom} />
      <SectionHeader title={t('upsell.contents')} />
      <ContentsCard classroom={classroom} />
      {previewsQuery.data?.length !== 0 && <SectionHeader title={t('upsell.previews')} />}
      <QueryView compact query={previewsQuery} skeleton={<VideoListSkeleton rowCount={2} />}>
        {(previews) => previews.map((video) => <VideoRow key={video.id} video={video} />)}
      </QueryView>
    </ScrollContent>
  );
}
