import type { MeResponse, TrainingLogResponse } from '@/api/generated';

export function buildMe(fields: Partial<MeResponse> = {}): MeResponse {
  return {
    id: 'alex',
    email: 'alex@example.com',
    displayName: 'Alex Martin',
    role: 'student',
    belt: 'blue',
    stripes: 2,
    photoId: null,
    locale: 'en',
    activeView: 'student',
    weeklyGoal: 3,
    formerGymName: null,
    departureReason: null,
    gym: {
      id: 'northside',
      name: 'Northside BJJ',
      timeZone: 'America/Toronto',
      ownerCoachId: 'camille',
      showBeltProgress: true,
      inviteCode: null,
    },
    ...fields,
  };
}

export function buildLog(fields: Partial<TrainingLogResponse> = {}): TrainingLogResponse {
  return {
    id: 'log-1',
    classId: null,
    className: null,
    date: '2027-01-13',
    durationMin: 60,
    attire: 'gi',
    notes: '',
    wentWell: [],
    struggledWith: [],
    rolls: [],
    games: [],
    createdAt: '2027-01-13T22:00:00Z',
    editedAt: '2027-01-13T22:00:00Z',
    ...fields,
  };
}

export function buildSaveChange(
  logFields: Partial<TrainingLogResponse> = {},
  syncedVersion = null,
) {
  const log = buildLog(logFields);
  return { type: 'saveTrainingLog', recordId: log.id, log, syncedVersion };
}
