import { screens as account } from './account';
import { screens as chat } from './chat';
import { screens as schedule } from './schedule';
import { screens as coaching } from './coaching';
import { screens as training } from './training';

export const SCREENS_BY_AREA = {
  account,
  chat,
  schedule,
  coaching,
  training,
};
