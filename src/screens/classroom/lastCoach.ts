import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { CoachPickerResponse } from '@/api/generated';
import { useRecordClassroomVisit } from '@/queries/classrooms';
import { useMe } from '@/queries/me';
import { defineAccountValue } from '@/stores/accountValues';

const storedCoachId = defineAccountValue<string>('lastCoachId');

/** Returns the device's last coach, else the server's, else the coach of the user's gym. */
export function useSelectedCoachId(
  picker: CoachPickerResponse,
): [string, (coachId: string) => void] {
  const me = useMe();
  const rememberedId = [storedCoachId.useValue(me.id), picker.lastCoachId].find((coachId) =>
    picker.items.some((entry) => entry.coach.id === coachId),
  );
  return [rememberedId ?? me.gym.ownerCoachId, (coachId) => storedCoachId.setValue(me.id, coachId)];
}

/** Remembers `coachId` on the device and on the server whenever the screen gains focus. */
export function useRememberCoach(coachId: string | undefined): void {
  const userId = useMe().id;
  const { mutate: recordVisit } = useRecordClassroomVisit();
  useFocusEffect(
    useCallback(() => {
      if (coachId) {
        storedCoachId.setValue(userId, coachId);
        recordVisit({ path: { coachId } });
      }
    }, [coachId, userId, recordVisit]),
  );
}
