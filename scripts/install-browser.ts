import { execSync } from 'node:child_process';

import { launchOptions } from './chromium';

if (!launchOptions.executablePath) execSync('playwright install chromium', { stdio: 'inherit' });
