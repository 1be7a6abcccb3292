import { useTranslation } from 'react-i18next';

import { type AssistantRequest, type AssistantSession, System } from '@/api/generated';
import { AssistantRequestSchema, AssistantSessionSchema } from '@/api/generated/schemas.gen';
import { getToday, getWeekStart } from '@/lib/dates';
import { createId } from '@/lib/ids';
import { sortByRecentProgress } from '@/lib/paths';
import { matchesSearch } from '@/lib/text';
import type { TrainingLog } from '@/outbox/logPreview';
import { useFocusAssignments } from '@/queries/focus';
import { usePaths } from '@/queries/paths';
import { useTrainingLogs } from '@/queries/trainingLogs';

const LIMITS = AssistantRequestSchema.properties;
const MAX_NOTES_LENGTH = AssistantSessionSchema.properties.notes.maxLength;

function toAssistantSession({
  date,
  durationMin,
  attire,
  wentWell,
  struggledWith,
  rolls,
  notes,
}: TrainingLog): AssistantSession {
  return {
    date,
    durationMin,
    attire,
    wentWell,
    struggledWith,
    rollResults: rolls.map((roll) => roll.result),
    notes: Array.from(notes).slice(0, MAX_NOTES_LENGTH).join(''),
  };
}

/** Returns a function that adds the user's training context to a question. */
export function useBuildRequest(): (question: string) => AssistantRequest {
  const { t } = useTranslation();
  const logs = useTrainingLogs().data ?? [];
  const assignments = useFocusAssignments().data ?? [];
  const paths = usePaths().data ?? [];
  return (question) => ({
    question,
    requestId: createId(),
    localDate: getToday(),
    sessions: logs.slice(0, LIMITS.sessions.maxItems).map(toAssistantSession),
    focus: assignments.find(({ weekStart }) => weekStart === getWeekStart(getToday()))?.area,
    pathProgress: sortByRecentProgress(paths)
      .slice(0, LIMITS.pathProgress.maxItems)
      .map(({ title, completedStepCount, stepCount }) => ({
        title,
        completedStepCount,
        stepCount,
      })),
    mentionedSystems: Object.values(System).filter((system) =>
      matchesSearch(question, t(`systems.${system}`)),
    ),
  });
}
