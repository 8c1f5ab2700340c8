import escapeHtml from 'escape-html';

import type { Email } from './mailer.ts';

type Letter = { to: string; subject: string; headline: string; body: string; footnote: string };

/** Sets a short letter as text and as HTML. Every part is plain text. */
export const composeEmail = ({ to, subject, headline, body, footnote }: Letter): Email => ({
  to,
  subject,
  text: `${headline}\n\n${body}\n\n${footnote}\n`,
  html: `<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px 12px;background:#F7F6FB;color:#1D1A49;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:440px;margin:auto;padding:28px;border-radius:28px;background:#FFFFFF">
<p style="margin:0 0 16px;color:#7A3FD8;font-weight:700">Twinporch</p>
<h1 style="margin:0 0 8px;font-size:22px;line-height:1.3">${escapeHtml(headline)}</h1>
<p style="margin:0 0 20px">${escapeHtml(body)}</p>
<p style="margin:0;color:#67648E;font-size:13px">${escapeHtml(footnote)}</p>
</div>
</body>
</html>`,
});
