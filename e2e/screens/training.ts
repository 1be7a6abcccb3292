import { type CatalogScreen, type Step, tapKey, tapName } from '../support/screenCatalog';

const openSessionLog = tapKey('training.logSession');
const openHistory = tapKey('history.title');
const openNewestLog = tapName(/\+\d+ XP/);

const addThreeRolls: Step = async (app, t) => {
  const partnerChips = app.page.getByRole('button', {
    name: t('training.addRollWith', { partner: '' }),
  });
  for (const [index, result] of ['win', 'loss', 'flow'].entries()) {
    await partnerChips.nth(index).click();
    await app
      .getControl(t(`training.results.${result}`), 'radio')
      .nth(index)
      .click();
  }
};

/** The upload stalls, so that the seeded data stays unchanged. */
const saveWithoutUpload: Step = async (app) => {
  await app.page.route('**/training-logs/*', () => undefined);
  await app.tapControl(/ · \+\d+ XP$/);
};

export const screens: CatalogScreen[] = [
  { name: 'StudentHome', account: 'student', steps: [] },
  { name: 'SessionLog', account: 'student', steps: [openSessionLog] },
  {
    name: 'SessionLog-rolls',
    account: 'student',
    needsSeedData: true,
    steps: [openSessionLog, addThreeRolls],
  },
  {
    name: 'SessionLog-systems',
    account: 'student',
    steps: [openSessionLog, tapKey('training.wentWell')],
  },
  { name: 'SessionSaved', account: 'student', steps: [openSessionLog, saveWithoutUpload] },
  { name: 'History', account: 'student', steps: [openHistory] },
  {
    name: 'History-calendar',
    account: 'student',
    steps: [openHistory, tapKey('history.calendar', 'radio')],
  },
  {
    name: 'SessionDetail',
    account: 'student',
    needsSeedData: true,
    steps: [openHistory, openNewestLog],
  },
  {
    name: 'EditSession',
    account: 'student',
    needsSeedData: true,
    steps: [openHistory, openNewestLog, tapKey('training.editSession')],
  },
  { name: 'Progress', account: 'student', steps: [tapKey('progress.level')] },
];
