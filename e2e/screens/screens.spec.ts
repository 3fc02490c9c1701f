import { AxeBuilder } from '@axe-core/playwright';

import { signUp } from '../../apps/api/test/support/apiClient.ts';
import { expect, parseTokyoTime, test } from '../support/fixtures.ts';
import { SCREEN_SCENARIOS } from './scenarios.ts';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

// Also writes every screen to test-results/screens, for visual review.
for (const locale of ['ja', 'en']) {
  for (const viewport of VIEWPORTS) {
    for (const [title, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
      test(`${title} screens pass axe in ${locale} at ${viewport.width} px`, async ({
        launchApp,
        servers,
      }) => {
        const account = await signUp(servers, { locale });
        const app = await launchApp({
          viewport,
          now: parseTokyoTime('2027-01-07T11:50'),
        });
        if (locale === 'en') await app.switchToEnglish();

        const captureScreen = async (name, expectedText) => {
          await app.expectText(expectedText);
          expect.soft(await listSeriousViolations(app.page), name).toEqual([]);
          await app.page.screenshot({
            path: `test-results/screens/${locale}-${viewport.width}/${title}-${name}.png`,
          });
        };
        await runScenario({
          app,
          account,
          strings: app.strings,
          captureScreen,
          signIn: () => app.signIn(account, locale),
        });
      });
    }
  }
}
