import type { UseFormReturn } from 'react-hook-form';

import type { Attire, ClassResponse, System } from '@/api/generated';
import { getToday, type IsoDate } from '@/lib/dates';
import { normalizeSearchText } from '@/lib/text';
import type { TrainingLog } from '@/outbox/logPreview';
import type { LogContent } from '@/stores/sessionDraft';

const MAX_RECENT_PARTNER_COUNT = 8;
const SUGGESTED_SYSTEM_COUNT = 2;
const NO_GI_NAME_PATTERN = /\b(no.?gi|sans (gi|kimono))\b/i;
const COMMON_SYSTEMS: Record<TagField, System[]> = {
  wentWell: ['open_guard', 'mount'],
  struggledWith: ['side_control', 'escapes'],
};

export type TagField = 'wentWell' | 'struggledWith';

/** A null `date` means today, which is fixed only when the log is saved. */
export type SessionFormValues = Omit<LogContent, 'date'> & { date: IsoDate | null };

export function toLogContent(values: SessionFormValues): LogContent {
  return { ...values, date: values.date ?? getToday() };
}

export function toFormValues(content: LogContent): SessionFormValues {
  const { date, classId, durationMin, attire, rolls, games, wentWell, struggledWith, notes } =
    content;
  return {
    date,
    classId,
    className: content.className,
    durationMin,
    attire,
    rolls,
    games,
    wentWell,
    struggledWith,
    notes,
  };
}

export function createBlankValues(lastLog: TrainingLog | undefined): SessionFormValues {
  return {
    date: null,
    classId: null,
    className: null,
    durationMin: lastLog?.durationMin ?? 60,
    attire: lastLog?.attire ?? 'gi',
    rolls: [],
    games: [],
    wentWell: [],
    struggledWith: [],
    notes: '',
  };
}

/** Returns the values that a log takes from its class. */
export function toClassValues(classSession: ClassResponse): Partial<SessionFormValues> {
  const { id, name, date, durationMin, games } = classSession;
  // The gym's date can be ahead of the phone's, and a log cannot be dated in the future.
  return {
    classId: id,
    className: name,
    durationMin,
    games,
    date: date <= getToday() ? date : null,
  };
}

/** Links the log to `classSession` with its duration and games, or removes the link for null. */
export function setFormClass(
  { getValues, setValue }: UseFormReturn<SessionFormValues>,
  classSession: ClassResponse | null,
): void {
  const options = { shouldDirty: true };
  const previousClassId = getValues('classId');
  const classId = classSession?.id ?? null;
  const classGames = classSession?.games ?? [];
  // Games that were picked without a class stay, unless the new class has its own.
  if (classId !== previousClassId && (previousClassId !== null || classGames.length > 0)) {
    setValue('games', classGames, options);
  }
  setValue('classId', classId, options);
  setValue('className', classSession?.name ?? null, options);
  if (classSession) {
    setValue('durationMin', classSession.durationMin, { ...options, shouldValidate: true });
  }
}

/** Moves the log to another `date`, which removes its class. */
export function setFormDate(form: UseFormReturn<SessionFormValues>, date: IsoDate | null): void {
  setFormClass(form, null);
  form.setValue('date', date, { shouldDirty: true });
}

/** Returns the values of a draft. Moving it to another `date` removes its class and its games. */
export function toDraftValues(draft: LogContent, date = draft.date): SessionFormValues {
  const losesClass = draft.classId !== null && date !== draft.date;
  const noClassValues = { classId: null, className: null, games: [] };
  return toFormValues({ ...draft, date, ...(losesClass && noClassValues) });
}

/** Lists distinct partner names in their most recent spelling. `logs` is newest first. */
export function listRecentPartners(logs: TrainingLog[]): string[] {
  const nameByKey = new Map<string, string>();
  for (const { partner } of logs.flatMap((log) => log.rolls)) {
    const key = normalizeSearchText(partner);
    if (key && !nameByKey.has(key)) {
      nameByKey.set(key, partner.trim());
    }
  }
  return [...nameByKey.values()].slice(0, MAX_RECENT_PARTNER_COUNT);
}

/** Returns the attire of the newest log of `className`, or else the one that the name states. */
export function suggestAttire(logs: TrainingLog[], className: string): Attire | undefined {
  const classLog = logs.find((log) => log.className === className);
  return classLog?.attire ?? (NO_GI_NAME_PATTERN.test(className) ? 'no_gi' : undefined);
}

export function suggestSystems(logs: TrainingLog[], field: TagField): System[] {
  const systems = new Set([...logs.flatMap((log) => log[field]), ...COMMON_SYSTEMS[field]]);
  return [...systems].slice(0, SUGGESTED_SYSTEM_COUNT);
}
