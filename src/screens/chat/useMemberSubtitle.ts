import { useTranslation } from 'react-i18next';

import type { PersonResponse } from '@/api/generated';
import { useRankLabel } from '@/components/Belt';

/** Returns a function that describes a member: the rank of a student, or else the role. */
export function useMemberSubtitle(): (member: PersonResponse) => string {
  const { t } = useTranslation();
  const getRankLabel = useRankLabel();
  return ({ role, belt, stripes }) =>
    role === 'student' && belt ? getRankLabel(belt, stripes) : t(`roles.${role}`);
}
