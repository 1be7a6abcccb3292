import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Belt, useRankLabel } from '@/components/Belt';
import { Column, Row, Text } from '@/components/ui';

import { BeltProgress } from './BeltProgress';

interface ChildAvatarProps {
  child: ChildResponse;
  size?: 'medium' | 'large';
}

export function ChildAvatar({ child, size }: ChildAvatarProps): ReactNode {
  return <Avatar size={size} person={{ id: child.id, displayName: child.name }} />;
}

/** Returns a function that formats "Age 9 · Grey belt · 3 stripes". */
export function useChildSummary(): (child: ChildResponse) => string {
  const { t } = useTranslation();
  const getRankLabel = useRankLabel();
  return ({ age, belt, stripes }) =>
    `${t('children.ageValue', { age })} · ${getRankLabel(belt, stripes)}`;
}

interface ChildIdentityProps {
  child: ChildResponse;
  trailing?: ReactNode;
}

/** The top of a child's Card: name, age, drawn belt and progress. */
export function ChildIdentity({ child, trailing }: ChildIdentityProps): ReactNode {
  const getChildSummary = useChildSummary();
  return (
    <>
      <Row gap="md">
        <ChildAvatar child={child} size="large" />
        <Column flex>
          <Text variant="heading">{child.name}</Text>
          <Text variant="secondary" color="muted">
            {getChildSummary(child)}
          </Text>
        </Column>
        {trailing}
      </Row>
      <Belt size="large" belt={child.belt} stripes={child.stripes} />
      <BeltProgress percent={child.beltProgressPct} />
    </>
  );
}
