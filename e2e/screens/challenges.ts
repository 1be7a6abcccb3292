import { type CatalogScreen, tapKey } from '../support/screenCatalog';

const openChallenge = tapKey('challenges.title');
const openList = tapKey('challenges.shortTitle');
const seededStudent = { account: 'student', needsSeedData: true } as const;

export const screens: CatalogScreen[] = [
  { name: 'Challenge', ...seededStudent, steps: [openChallenge] },
  {
    name: 'ChallengeEntry',
    ...seededStudent,
    steps: [openChallenge, tapKey('challengeEntry.post')],
  },
  { name: 'Challenges', account: 'coach', steps: [openList] },
  { name: 'ChallengeEditor', account: 'coach', steps: [openList, tapKey('challengeEditor.new')] },
];
