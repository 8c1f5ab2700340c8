import type { Instant } from '@twinporch/domain';
import type { FastifyInstance } from 'fastify';
import type { BrowserContextOptions } from 'playwright-core';

import { openInbox, type Inbox } from '../server/inbox.ts';
import { latestCode } from '../server/latestCode.ts';
import { startLocalServer } from '../server/localServer.ts';
import { createThrowawayDatabase, dropDatabase } from '../server/postgres.ts';
import { launchChromium, phoneIn, type BrowserPhone } from './browser.ts';
import { startPreview } from './startPreview.ts';

/** The first load waits for Vite to bundle the libraries. */
const FIRST_LOAD_MS = 180_000;

/** The bottom sheet's browser build prints this whenever a sheet opens. */
const LIBRARY_WARNING = 'could not find scrollable ref!';

type ThrowawayPreview = {
  server: FastifyInstance;
  inbox: Inbox;
  /** The errors and warnings that the phones printed. */
  complaints: string[];
  /** Opens a phone and signs in with the emailed code. */
  signIn: (email: string, options?: BrowserContextOptions) => Promise<BrowserPhone>;
  openPhone: (options?: BrowserContextOptions) => Promise<BrowserPhone>;
  close: () => Promise<void>;
};

/** The server on an empty database, the preview and Chromium, for a test or for screenshots. */
export const startThrowawayPreview = async (startTime: Instant): Promise<ThrowawayPreview> => {
  // The server's clock runs as the browser's does, or the app would take its own for wrong.
  const shift = startTime - Date.now();
  const clock = { now: (): Instant => Date.now() + shift };
  const browser = await launchChromium();
  const databaseUrl = await createThrowawayDatabase();
  const inbox = await openInbox();
  const server = await startLocalServer(
    { DATABASE_URL: databaseUrl, SMTP_URL: inbox.url },
    { clock },
  );
  const vite = await startPreview({ port: 0, server, inbox });
  const complaints: string[] = [];

  const openPhone: ThrowawayPreview['openPhone'] = async options => {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      permissions: ['clipboard-read', 'clipboard-write'],
      ...options,
    });
    page.on('pageerror', error => complaints.push(error.message));
    page.on('console', message => {
      const isComplaint = ['error', 'warning'].includes(message.type());
      if (isComplaint && message.text() !== LIBRARY_WARNING) complaints.push(message.text());
    });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 12 } });
    await page.clock.setSystemTime(clock.now());
    await page.goto(`${vite.resolvedUrls?.local[0]}phone.html`, { timeout: FIRST_LOAD_MS });
    return phoneIn(page);
  };

  return {
    server,
    inbox,
    complaints,
    openPhone,
    signIn: async (email, options) => {
      const phone = await openPhone(options);
      await phone.type('Email', email);
      await phone.press('Send code');
      await phone.read('Check your email');
      await phone.type('6-digit code', latestCode(inbox.emails, email));
      return phone;
    },
    close: async () => {
      await browser.close();
      await vite.close();
      await server.close();
      await inbox.close();
      await dropDatabase(databaseUrl);
    },
  };
};
