import { createRequiredContext } from '@/lib/requiredContext';

import type { Services } from './types';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
