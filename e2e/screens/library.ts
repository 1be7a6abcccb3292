import { type CatalogScreen, type Step, tapKey, tapName } from '../support/screenCatalog';

const openLibrary = tapKey('library.title');
const openGames = [openLibrary, tapKey('library.games', 'radio')];
const openGame = [...openGames, tapName(/^Around the clock/)];
const openPlan = tapKey('planning.shortcut');

/** The seeded draft is for next week, where the screen opens once this week's classes are over. */
const goToDraft: Step = async (app, t) => {
  if (!(await app.getText(t('planning.draftNotice')).isVisible())) {
    await app.tapControl(t('classes.nextWeek'));
  }
};

const openNextMondayClass = [
  tapKey('tabs.training', 'tab'),
  tapKey('classes.nextWeek'),
  tapName(/Fundamentals/),
];
const openNextMondayRoster = [
  tapKey('tabs.schedule', 'tab'),
  tapKey('classes.nextWeek'),
  tapName(/Morning Fundamentals/),
];

export const screens: CatalogScreen[] = [
  { name: 'Library', account: 'student', steps: [openLibrary] },
  { name: 'Library-games', account: 'coach', steps: openGames },
  { name: 'GameDetail', account: 'coach', needsSeedData: true, steps: openGame },
  {
    name: 'GameDetail-addToClass',
    account: 'coach',
    needsSeedData: true,
    steps: [...openGame, tapKey('classGames.addToClass'), tapName(/Fundamentals/, 'checkbox')],
  },
  { name: 'GameEditor', account: 'coach', steps: [...openGames, tapKey('games.add')] },
  { name: 'PlanWeek', account: 'coach', steps: [openPlan] },
  { name: 'PlanWeek-draft', account: 'coach', needsSeedData: true, steps: [openPlan, goToDraft] },
  {
    name: 'PlanWeek-settings',
    account: 'coach',
    needsSeedData: true,
    steps: [openPlan, goToDraft, tapKey('systems.guard_retention')],
  },
  { name: 'Partners', account: 'coach', steps: [openPlan, tapKey('partners.title')] },
  {
    name: 'ClassGames',
    account: 'coach',
    needsSeedData: true,
    steps: [...openNextMondayRoster, tapKey('classGames.edit')],
  },
  {
    name: 'RoundTimer',
    account: 'student',
    needsSeedData: true,
    steps: [...openNextMondayClass, tapKey('roundTimer.title')],
  },
  {
    name: 'RoundTimer-settings',
    account: 'student',
    needsSeedData: true,
    steps: [...openNextMondayClass, tapKey('roundTimer.title'), tapKey('roundTimer.settings')],
  },
  {
    name: 'SessionLog-games',
    account: 'student',
    steps: [tapKey('training.logSession'), tapKey('games.played')],
  },
];
