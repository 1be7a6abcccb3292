import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeResponse } from '@/api/generated';
import { LinkifiedText } from '@/components/LinkifiedText';
import { LockedVideoNotice } from '@/components/media/LockedVideoNotice';
import { InlineVideo } from '@/components/player/InlineVideo';
import { Badge, Card, Column, Notice, Row, Text } from '@/components/ui';
import { useGymToday } from '@/hooks/useGymToday';
import { DAYS_PER_WEEK, getWeekday } from '@/lib/dates';

import { useWeekLabel } from './useWeekLabel';

export function ChallengeOverview({ challenge }: { challenge: ChallengeResponse }): ReactNode {
  const { t } = useTranslation();
  const getWeekLabel = useWeekLabel();
  const remainingDayCount = DAYS_PER_WEEK - getWeekday(useGymToday());
  const { title, instructions, video, points, status, ownEntry } = challenge;
  return (
    <Card highlighted>
      {video && <InlineVideo video={video} />}
      {challenge.isVideoLocked && <LockedVideoNotice />}
      <Column gap="xs">
        <Text variant="label" color="muted">
          {getWeekLabel(challenge.weekStart)}
        </Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {instructions ? <LinkifiedText text={instructions} color="muted" /> : null}
      </Column>
      <Row wrap>
        <Badge color="xp" icon="flash" label={t('progress.xpGain', { xp: points })} />
        <Badge
          icon="time-outline"
          label={
            status === 'open'
              ? t('challenges.daysLeft', { count: remainingDayCount })
              : t(`challenges.statuses.${status}`)
          }
        />
      </Row>
      {ownEntry && (
        <Notice
          tone="success"
          message={t('challenges.enteredMessage', { xp: ownEntry.earnedXp })}
        />
      )}
    </Card>
  );
}
