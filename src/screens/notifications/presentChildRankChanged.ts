import type { ChildRankChangedContent } from '@/api/generated';

import type { Presentation, PresenterContext } from './presentation';

export function presentChildRankChanged(
  { child, belt, stripes }: ChildRankChangedContent,
  { t, navigation }: PresenterContext,
): Presentation {
  return {
    icon: 'ribbon',
    color: 'xp',
    title: t('children.rankNotification', { name: child.name }),
    body: `${t(`belts.${belt}`)} · ${t('rank.stripeCount', { count: stripes })}`,
    openSubject: () => navigation.navigate('ChildDetail', { childId: child.id }),
  };
}
