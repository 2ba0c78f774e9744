import { expect, test } from '@playwright/test';

import { readJob } from '@/testing/jobs';

import { openWithPrices, REAL_JOBS } from './support/real-jobs';
import { sendJob } from './support/whole-job';

test.use({ viewport: { width: 360, height: 640 } });

for (const [name, job] of Object.entries(REAL_JOBS)) {
  test(`${name} is entered by touch alone, and reaches its total`, async ({ page }) => {
    await openWithPrices(page, name);
    expect(await sendJob(page, job)).toBeLessThanOrEqual(job.mostTouches);
    const total = Number(readJob(name).expect.total).toLocaleString('en-GB', { minimumFractionDigits: 2 });
    await expect(page.getByText(total).first()).toBeVisible();
  });
}
