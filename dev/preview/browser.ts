import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser, type Locator, type Page } from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;

export const launchChromium = (args: string[] = []): Promise<Browser> => {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = COMMANDS.flatMap(command => folders.map(folder => join(folder, command)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args });
};

/** The preview's phone in a browser tab, worked as a person would. */
export type BrowserPhone = {
  page: Page;
  press: (name: string | RegExp) => Promise<void>;
  type: (label: string | RegExp, text: string) => Promise<void>;
  /** Sets a date field to 'YYYY-MM-DD', or a time field to 'HH:mm'. */
  pick: (label: string, value: string) => Promise<void>;
  /** Waits for the text, and gives all that its element says. */
  read: (text: string | RegExp) => Promise<string>;
};

const onTop = (matches: Locator): Locator => matches.filter({ visible: true }).last();

export const phoneIn = (page: Page): BrowserPhone => {
  const press: BrowserPhone['press'] = name => {
    const controls = CONTROL_ROLES.map(role => page.getByRole(role, { name, exact: true }));
    return onTop(controls.reduce((some, others) => some.or(others))).click();
  };
  const type: BrowserPhone['type'] = (name, text) =>
    onTop(page.getByRole('textbox', { name, exact: true })).fill(text);

  return {
    page,
    press,
    type,
    pick: async (label, value) => {
      await press(new RegExp(`^${label}, `));
      await type(/^(Date|Time) as/, value);
      await press('Done');
    },
    read: text => onTop(page.getByText(text)).innerText(),
  };
};
