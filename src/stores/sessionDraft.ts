import type { TrainingLogResponse } from '@/api/generated';

import { defineAccountValue } from './accountValues';

/** The fields of a log that its author edits. */
export type LogContent = Omit<TrainingLogResponse, 'id' | 'createdAt' | 'editedAt'>;

/** A new log that was changed but not saved. */
export const sessionDraft = defineAccountValue<LogContent>('sessionDraft');
