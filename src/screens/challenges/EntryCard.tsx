import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeEntryResponse } from '@/api/generated';
import { AuthorRow } from '@/components/AuthorRow';
import { InlineClip } from '@/components/player/InlineVideo';
import { Card, Text } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { fetchEntryStream } from '@/queries/challenges';

interface EntryCardProps {
  entry: ChallengeEntryResponse;
  onOpenMenu: () => void;
}

export function EntryCard({ entry, onOpenMenu }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { id, author, caption, media, createdAt } = entry;
  const label = t('challengeEntry.label', { name: author.displayName });
  return (
    <Card gap="sm">
      <AuthorRow
        author={author}
        isCoach={author.role === 'coach'}
        subtitle={formatter.formatTimeAgo(createdAt, now)}
        subjectLabel={label}
        onOpenMenu={onOpenMenu}
      />
      {caption ? <Text>{caption}</Text> : null}
      <InlineClip media={media} title={label} loadStream={() => fetchEntryStream(id)} />
    </Card>
  );
}
