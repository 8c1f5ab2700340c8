import { remindUntilStopped } from '../server/src/start.ts';
import { startPreview } from './preview/startPreview.ts';
import { addSampleFamily } from './sample/addSampleFamily.ts';
import { TEST_LOGINS } from './sample/logins.ts';
import { openInbox } from './server/inbox.ts';
import { startLocalServer } from './server/localServer.ts';
import { DEV_DATABASE_URL, ensureDatabase } from './server/postgres.ts';

const { HOST = '127.0.0.1', PORT = '3000', PREVIEW_PORT = '5173' } = process.env;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

const stopWith =
  (problem: string, remedy: string) =>
  (error: NodeJS.ErrnoException): never => {
    console.error(`${problem} (${error.message || error.code}). ${remedy}`);
    process.exit(1);
  };

await ensureDatabase(DEV_DATABASE_URL).catch(
  stopWith(
    'Cannot use PostgreSQL',
    'Start it, or set DATABASE_URL=postgres://user:password@host/twinporch_dev',
  ),
);

const inbox = await openInbox(({ to, text }) =>
  console.log(`Email to ${to}: ${text.split('\n')[0]}`),
);
const server = await startLocalServer({
  DATABASE_URL: DEV_DATABASE_URL,
  SMTP_URL: inbox.url,
  PUBLIC_URL: previewUrl,
  HOST,
  PORT,
}).catch(stopWith('Cannot start the server', 'DATABASE_URL and PORT say where it runs.'));
await addSampleFamily(server);
await startPreview({ port: Number(PREVIEW_PORT), server, inbox }).catch(
  stopWith('Cannot start the preview', 'Set PREVIEW_PORT to a free port.'),
);

console.log(`
Twinporch is running. Ctrl-C stops it.

  Preview  ${previewUrl}  (each browser tab is a phone of its own)
  Server   ${server.listeningOrigin}

Test logins (their codes appear here and beside the preview):
`);
for (const { email, name, role } of Object.values(TEST_LOGINS)) {
  console.log(`  ${email.padEnd(18)} ${name}, ${role}`);
}

await remindUntilStopped(server);
// The preview and the inbox hold nothing worth waiting for.
process.exit();
