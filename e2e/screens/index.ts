import { screens as account } from './account';
import { screens as assistant } from './assistant';
import { screens as challenges } from './challenges';
import { screens as chat } from './chat';
import { screens as classroom } from './classroom';
import { screens as coaching } from './coaching';
import { screens as discussion } from './discussion';
import { screens as family } from './family';
import { screens as library } from './library';
import { screens as paths } from './paths';
import { screens as safety } from './safety';
import { screens as schedule } from './schedule';
import { screens as settings } from './settings';
import { screens as training } from './training';

export const SCREENS_BY_AREA = {
  account,
  assistant,
  classroom,
  challenges,
  discussion,
  paths,
  chat,
  family,
  library,
  safety,
  schedule,
  coaching,
  settings,
  training,
};
