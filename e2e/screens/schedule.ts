import { type CatalogScreen, type Step, tapKey, tapName } from '../support/screenCatalog';

const openTraining = tapKey('tabs.training', 'tab');
const openSchedule = tapKey('tabs.schedule', 'tab');
const openNextWeek = tapKey('classes.nextWeek');
const openWeeklyClasses = tapKey('series.title');
const openDayRoster = tapKey('dayRoster.title');

const chooseThreeWeekdays: Step = async (app) => {
  for (const weekday of [0, 2, 4]) {
    await app.page.getByRole('checkbox').nth(weekday).click();
  }
};

export const screens: CatalogScreen[] = [
  { name: 'Training', account: 'student', steps: [openTraining] },
  {
    name: 'Training-all',
    account: 'student',
    needsSeedData: true,
    steps: [openTraining, openNextWeek, tapKey('myTraining.filterAll', 'radio')],
  },
  {
    name: 'ChooseClasses',
    account: 'student',
    needsSeedData: true,
    steps: [openTraining, tapKey('myTraining.choose')],
  },
  {
    name: 'ClassDetail',
    account: 'student',
    needsSeedData: true,
    steps: [openTraining, openNextWeek, tapName(/Fundamentals/)],
  },
  {
    name: 'DayClasses',
    account: 'student',
    needsSeedData: true,
    steps: [tapKey('notifications.title'), tapName(/Fundamentals .*(is cancelled|est annulé)/)],
  },
  { name: 'Schedule', account: 'coach', steps: [openSchedule] },
  {
    name: 'Schedule-edit',
    account: 'coach',
    needsSeedData: true,
    steps: [openSchedule, openNextWeek, tapKey('common.edit'), tapName(/^(Increase|Augmenter)/)],
  },
  {
    name: 'AddClass',
    account: 'coach',
    steps: [openSchedule, tapKey('schedule.addClass'), chooseThreeWeekdays],
  },
  {
    name: 'WeeklyClasses',
    account: 'coach',
    needsSeedData: true,
    steps: [tapKey('series.review')],
  },
  {
    name: 'WeeklyClasses-end',
    account: 'coach',
    needsSeedData: true,
    steps: [openSchedule, openWeeklyClasses, tapName(/Fundamentals/), tapKey('series.end')],
  },
  { name: 'DayRoster', account: 'coach', needsSeedData: true, steps: [openDayRoster] },
  {
    name: 'DayRoster-walkIn',
    account: 'coach',
    needsSeedData: true,
    steps: [openDayRoster, tapKey('dayRoster.addWalkIn')],
  },
];
