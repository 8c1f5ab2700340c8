import { INVITE_DAYS } from '@twinporch/domain';
import escapeHtml from 'escape-html';
import { z } from 'zod';

import type { Routes } from '../http/routes.ts';

const STYLE = `
body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #1D1A49;
  font: 16px/1.5 system-ui, sans-serif; background: #7A3FD8 linear-gradient(30deg, #7A3FD8, #0076DE) }
main { max-width: 400px; padding: 24px 12px }
header { margin-bottom: 24px; color: #FFF; text-align: center; font-size: 30px; font-weight: 700 }
svg { display: block; margin: 0 auto 8px }
section { padding: 24px 20px; border-radius: 28px; background: #FFF }
h1 { margin: 0; font-size: 24px; line-height: 1.25 }
h2 { margin: 24px 0 0; font-size: 18px }
p, ol { margin: 8px 0 16px; color: #67648E }
ol { padding-left: 22px }
a { display: block; padding: 12px; border-radius: 24px; color: #FFF; text-align: center;
  font-weight: 600; text-decoration: none;
  background: #2079C7 linear-gradient(90deg, #8C5CDA, #2079C7, #8C5CDA) }
code { display: block; padding: 12px 16px; border-radius: 20px; background: #F1F0F9;
  font-size: 13px; overflow-wrap: anywhere; -webkit-user-select: all; user-select: all }`;

const invitePage = (appLink: string, webLink: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>You’re invited to Twinporch</title>
<style>${STYLE}</style>
<main>
  <header>
    <svg aria-hidden="true" width="72" viewBox="0 0 90 63" fill="none" stroke="#FFF" stroke-width="5.5" stroke-linejoin="round">
      <path d="M4 59V23L24 4l21 19L66 4l20 19v36zM35 59V47a10 10 0 0 1 20 0v12"/>
    </svg>
    Twinporch
  </header>
  <section>
    <h1>You’re invited to a family</h1>
    <p>Open the invite in the app to see who it is from. It works once, within ${INVITE_DAYS} days.</p>
    <a href="${escapeHtml(appLink)}">Open in Twinporch</a>
    <h2>Don’t have the app yet?</h2>
    <ol>
      <li>Install Twinporch on your phone.</li>
      <li>Sign in with your email address.</li>
      <li>Open this link again, or paste it under “Join a family”.</li>
    </ol>
    <code>${escapeHtml(webLink)}</code>
  </section>
</main>
</html>`;

/** Chat apps fetch a link to preview it, so the page looks nothing up and names no family. */
export const invitePageRoutes: Routes = async server => {
  server.get(
    '/invite/:token',
    { schema: { params: z.object({ token: z.string() }) } },
    ({ params }, reply) => {
      const path = `invite/${encodeURIComponent(params.token)}`;
      return reply
        .type('text/html; charset=utf-8')
        .send(invitePage(`twinporch://${path}`, `${server.settings.PUBLIC_URL}/${path}`));
    },
  );
};
