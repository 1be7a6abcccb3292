import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ClassResponse } from '@/api/generated';

import type { AccountParams } from './routes/account';
import type { AuthParams } from './routes/auth';
import type { ChallengeParams } from './routes/challenges';
import type { ChatParams } from './routes/chat';
import type { ClassroomParams } from './routes/classroom';
import type { CoachingParams } from './routes/coaching';
import type { DiscussionParams } from './routes/discussion';
import type { FamilyParams } from './routes/family';
import type { GymParams } from './routes/gym';
import type { LegalParams } from './routes/legal';
import type { LibraryParams } from './routes/library';
import type { OnboardingParams } from './routes/onboarding';
import type { PathParams } from './routes/paths';
import type { SafetyParams } from './routes/safety';
import type { ScheduleParams } from './routes/schedule';
import type { TrainingParams } from './routes/training';

export type TabParamList = {
  Chat: undefined;
  Classroom: undefined;
  Assistant: undefined;
  Family: undefined;
  FamilyClasses: undefined;
  GymHome: undefined;
  Resources: undefined;
  /** The schedule opens on the day of `addedClass`. */
  Schedule: { addedClass?: Pick<ClassResponse, 'id' | 'date'> } | undefined;
  /** `group` is "all", "inactive" or a cohort id. */
  Roster: { group: string } | undefined;
  StudentHome: undefined;
  Training: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParams &
  AuthParams &
  ChallengeParams &
  DiscussionParams &
  PathParams &
  ChatParams &
  CoachingParams &
  ClassroomParams &
  FamilyParams &
  GymParams &
  LegalParams &
  LibraryParams &
  OnboardingParams &
  SafetyParams &
  ScheduleParams &
  TrainingParams;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends AppParamList {}
  }
}
