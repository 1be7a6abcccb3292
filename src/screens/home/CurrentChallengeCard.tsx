import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChallengeCard } from '@/components/ChallengeCard';
import { useCurrentChallenge } from '@/queries/challenges';

/** Renders nothing in a week without a challenge. */
export function CurrentChallengeCard(): ReactNode {
  const { t } = useTranslation();
  const challenge = useCurrentChallenge().data;
  return challenge && <ChallengeCard challenge={challenge} label={t('challenges.title')} />;
}
