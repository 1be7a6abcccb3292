import type { TFunction } from 'i18next';

import type { FocusResponse } from '@/api/generated';

export function getFocusLabel(
  t: TFunction,
  { area, system }: Pick<FocusResponse, 'area' | 'system'>,
): string {
  return system ? t(`systems.${system}`) : area;
}
