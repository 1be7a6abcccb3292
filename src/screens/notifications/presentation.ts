import type { NavigationProp } from '@react-navigation/native';
import type { TFunction } from 'i18next';

import type { PersonResponse } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { Formatter } from '@/i18n/Formatter';
import type { RootParamList } from '@/navigation/types';
import type { ColorName } from '@/theme';

export interface PresenterContext {
  t: TFunction;
  formatter: Formatter;
  navigation: Pick<NavigationProp<RootParamList>, 'navigate'>;
  actor: PersonResponse | null;
}

/** How one notification reads, and what tapping it opens. */
export interface Presentation {
  icon: IconName;
  color?: ColorName;
  title: string;
  body?: string;
  openSubject: () => void;
}
