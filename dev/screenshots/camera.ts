import axe from 'axe-core';

import type { BrowserPhone } from '../preview/browser.ts';

const SETTLE_MS = 900;
const FULL_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 568 };

const CONTRAST_AND_LABEL_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
];

type Camera = {
  /** Writes docs/screens/NAME.png, and the same on a small phone to build/screens/. */
  shoot: (phone: BrowserPhone, name: string) => Promise<void>;
  /** The contrast and label faults that axe-core found on the screens. */
  faults: string[];
};

const findFaults = async ({ page }: BrowserPhone): Promise<string[]> => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ${JSON.stringify(CONTRAST_AND_LABEL_RULES)} })`,
  );
  return violations.flatMap(({ nodes }) =>
    nodes.map(node => `${node.failureSummary} ${node.html}`),
  );
};

export const createCamera = (): Camera => {
  const faults: string[] = [];
  const take = async (
    { page }: BrowserPhone,
    size: typeof FULL_SIZE,
    path: string,
  ): Promise<void> => {
    await page.setViewportSize(size);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path });
  };

  return {
    faults,
    shoot: async (phone, name) => {
      await take(phone, FULL_SIZE, `docs/screens/${name}.png`);
      faults.push(...(await findFaults(phone)).map(fault => `${name}: ${fault}`));
      await take(phone, SMALL_SIZE, `build/screens/${name}.png`);
      await phone.page.setViewportSize(FULL_SIZE);
    },
  };
};
