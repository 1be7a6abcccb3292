import { createInstance, type TFunction } from 'i18next';

import { i18nOptions } from '@/i18n/options';

import { createCoach, createFormerMember, createMember, signIn } from './api';
import type { AppDriver, Role } from './AppDriver';
import { getSeededAccount } from './globalSetup';

export type Step = (app: AppDriver, t: TFunction) => Promise<unknown>;

/** One screen or sheet, and the taps that reach it. Steps must not change seeded data. */
export interface CatalogScreen {
  name: string;
  account: 'student' | 'coach' | 'parent' | 'formerMember' | 'newUser' | 'signedOut';
  steps: Step[];
  /** The screen cannot be reached in an empty gym. */
  needsSeedData?: boolean;
}

/** Taps the first control whose name starts with the translation of `key`. */
export function tapKey(key: string, role: Role = 'button'): Step {
  return (app, t) => {
    const escapedText = t(key).replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    return app
      .getControl(new RegExp(`^${escapedText}`), role)
      .first()
      .click();
  };
}

/** Taps the first control whose name matches untranslated text, such as a seeded title. */
export function tapName(name: RegExp, role: Role = 'button'): Step {
  return (app) => app.getControl(name, role).first().click();
}

export function fillKey(key: string, text: string): Step {
  return (app, t) => app.getField(t(key)).fill(text);
}

export function createTranslator(language: string) {
  return createInstance().init({ ...i18nOptions, lng: language });
}

export async function resolveAccount({ account }: CatalogScreen, isSeeded: boolean) {
  if (account === 'signedOut') {
    return undefined;
  }
  if (account === 'newUser') {
    return signIn();
  }
  if (account === 'formerMember') {
    return createFormerMember();
  }
  if (isSeeded) {
    return getSeededAccount(account);
  }
  const coach = await createCoach();
  return account === 'coach' ? coach : createMember(coach, 'Alex Martin', account);
}

export async function runSteps(app: AppDriver, t: TFunction, steps: Step[]) {
  for (const step of steps) {
    await app.waitUntilLoaded();
    await step(app, t);
  }
  await app.waitUntilLoaded();
}

export function hasEmptyVariant({ account, needsSeedData }: CatalogScreen) {
  return !needsSeedData && ['student', 'coach', 'parent'].includes(account);
}
