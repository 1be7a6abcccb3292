import { type CatalogScreen, tapKey, tapName } from '../support/screenCatalog';

const openRoster = tapKey('tabs.roster', 'tab');
const openCohort = [openRoster, tapName(/^Competition team/, 'radio')];
const openStudent = [openRoster, tapName(/^Alex Martin/)];
const openInbox = tapKey('checkIns.inbox');
const openSummaries = tapKey('summaries.title');
const seededCoach = { account: 'coach', needsSeedData: true } as const;

export const screens: CatalogScreen[] = [
  { name: 'Roster', account: 'coach', steps: [openRoster] },
  { name: 'Roster-invite', ...seededCoach, steps: [openRoster, tapKey('roster.invite')] },
  { name: 'Roster-cohort', ...seededCoach, steps: [...openCohort, tapKey('cohorts.selectAll')] },
  { name: 'CohortEditor', account: 'coach', steps: [openRoster, tapKey('cohorts.create')] },
  { name: 'StudentDetail', ...seededCoach, steps: openStudent },
  { name: 'StudentDetail-focus', ...seededCoach, steps: [...openStudent, tapKey('focus.assign')] },
  { name: 'StudentLogs', ...seededCoach, steps: [...openStudent, tapKey('roster.trainingLog')] },
  { name: 'Attendance', ...seededCoach, steps: [...openStudent, tapKey('attendance.title')] },
  { name: 'CheckIn', account: 'student', steps: [tapKey('checkIns.title')] },
  { name: 'CheckInInbox', account: 'coach', steps: [openInbox] },
  { name: 'CheckInInbox-reply', ...seededCoach, steps: [openInbox, tapKey('checkIns.reply')] },
  { name: 'Leaderboard', account: 'coach', steps: [tapKey('leaderboard.title')] },
  { name: 'Summaries', account: 'coach', steps: [openSummaries] },
  { name: 'SummaryDetail', ...seededCoach, steps: [openSummaries, tapName(/\d+ (rolls|combats)/)] },
];
