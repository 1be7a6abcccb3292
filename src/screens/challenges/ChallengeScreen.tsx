import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChallengeResponse } from '@/api/generated';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  CardSkeleton,
  EmptyState,
  IconButton,
  QueryList,
  SectionHeader,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useChallenge, useChallengeEntries } from '@/queries/challenges';
import { useMe } from '@/queries/me';

import { ChallengeMenu } from './ChallengeMenu';
import { ChallengeOverview } from './ChallengeOverview';
import { EntryCard } from './EntryCard';
import { type EntrySelection, EntrySheet } from './EntrySheet';

function HeaderAction({ challenge }: { challenge: ChallengeResponse }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return useMe().role === 'coach' ? (
    <ChallengeMenu challenge={challenge} />
  ) : (
    <IconButton
      icon="list"
      label={t('challenges.all')}
      onPress={() => navigate('Challenges', undefined, { pop: true })}
    />
  );
}

function EntryButton({ challenge }: { challenge: ChallengeResponse }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      icon="videocam-outline"
      variant={challenge.ownEntry ? 'secondary' : 'primary'}
      label={challenge.ownEntry ? t('challengeEntry.replace') : t('challengeEntry.post')}
      onPress={() => navigate('ChallengeEntry', { challengeId: challenge.id })}
    />
  );
}

export function ChallengeScreen({ route }: ScreenProps<'Challenge'>): ReactNode {
  const { challengeId } = route.params;
  const { t } = useTranslation();
  const challengeQuery = useChallenge(challengeId);
  const entriesQuery = useChallengeEntries(challengeId);
  const [selection, setSelection] = useState<EntrySelection | null>(null);
  const title = t('challenges.title');
  return (
    <QueryScreen query={challengeQuery} fallbackHeader={<StackHeader title={title} />}>
      {(challenge) => (
        <Screen
          header={<StackHeader title={title} action={<HeaderAction challenge={challenge} />} />}
          footer={challenge.status === 'open' && <EntryButton challenge={challenge} />}
        >
          <QueryList
            query={entriesQuery}
            renderItem={(entry) => (
              <EntryCard entry={entry} onOpenMenu={() => setSelection({ entry, sheet: 'menu' })} />
            )}
            skeleton={<CardSkeleton heights={[260]} />}
            header={
              <>
                <ChallengeOverview challenge={challenge} />
                <SectionHeader
                  title={
                    challenge.entryCount > 0
                      ? t('challenges.entryCount', { count: challenge.entryCount })
                      : t('challenges.entries')
                  }
                />
              </>
            }
            emptyState={
              <EmptyState
                compact
                icon="videocam-outline"
                title={t('challenges.noEntriesTitle')}
                message={t(`challenges.noEntriesMessages.${challenge.status}`)}
              />
            }
          />
          {selection && (
            <EntrySheet
              {...selection}
              onOpenSheet={(sheet) => setSelection({ ...selection, sheet })}
              onClose={() => setSelection(null)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
