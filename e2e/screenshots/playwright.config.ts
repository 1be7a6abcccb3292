import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig({ ...baseConfig, use: { ...baseConfig.use, deviceScaleFactor: 2 } });
