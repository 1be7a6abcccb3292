import type { TFunction } from 'i18next';

import type { PartnerResponse, PlanSettings, System } from '@/api/generated';

export const DEFAULT_SETTINGS: PlanSettings = {
  systems: [],
  isCustomLane: false,
  partnerId: null,
  gamesPerClass: 4,
};

export function requiresCustomLane(system: System): boolean {
  return system === 'leg_entanglements';
}

export function createFocusSettings(focus: System): PlanSettings {
  return { ...DEFAULT_SETTINGS, systems: [focus], isCustomLane: requiresCustomLane(focus) };
}

/** Leaving the custom lane keeps the first of its systems that can be a focus. */
export function switchLane(settings: PlanSettings, isCustomLane: boolean): PlanSettings {
  const systems = isCustomLane
    ? settings.systems
    : settings.systems.filter((system) => !requiresCustomLane(system)).slice(0, 1);
  return { ...settings, systems, isCustomLane };
}

export function hasValidFocus({ isCustomLane, systems }: PlanSettings): boolean {
  return !isCustomLane || systems.length > 0;
}

/** Selects the coach's own library if the partner of `settings` is not among `partners`. */
export function dropUnlinkedPartner(
  settings: PlanSettings,
  partners: PartnerResponse[] | undefined,
): PlanSettings {
  const isUnlinked = partners?.every(({ coach }) => coach.id !== settings.partnerId);
  return isUnlinked ? { ...settings, partnerId: null } : settings;
}

export function getFocusLabel(t: TFunction, { systems }: PlanSettings): string {
  return systems.map((system) => t(`systems.${system}`)).join(', ') || t('library.allSystems');
}
