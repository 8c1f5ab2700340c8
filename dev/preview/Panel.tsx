import { useEffect, useState } from 'react';

import { answerCode, requestCode } from '../../src/features/api/auth.ts';
import { TEST_LOGINS } from '../sample/logins.ts';
import type { ReceivedEmail } from '../server/inbox.ts';
import { latestCode } from '../server/latestCode.ts';
import { plantSession, type FakeDevice } from '../standIns/device.ts';
import { Switches } from './Switches.tsx';

const POLL_MS = 1000;
const EMAILS_SHOWN = 4;

const fetchEmails = async (): Promise<ReceivedEmail[]> => (await fetch('/inbox.json')).json();

const signInAs = async (device: FakeDevice, email: string): Promise<void> => {
  await requestCode(device.network.http, email);
  const code = latestCode(await fetchEmails(), email);
  await plantSession(device, await answerCode(device.network.http, email, code));
  parent.location.reload();
};

/** What stands beside the phone: the test logins, the inbox and the stand-ins' switches. */
export const Panel = ({ device }: { device: FakeDevice }) => {
  const [emails, setEmails] = useState<ReceivedEmail[]>([]);
  useEffect(() => {
    const poll = setInterval(() => fetchEmails().then(setEmails, () => setEmails([])), POLL_MS);
    return () => clearInterval(poll);
  }, []);
  const shared = device.handedOver.shared.at(-1);

  return (
    <>
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ name, role, email }) => (
        <button key={email} onClick={() => signInAs(device, email)}>
          Be {name}, {role}
          <small>{email}</small>
        </button>
      ))}

      <h2>Inbox</h2>
      {emails.length === 0 && <p>Sign-in codes and reminders arrive here.</p>}
      {emails
        .slice(-EMAILS_SHOWN)
        .reverse()
        .map(({ to, text }, index) => (
          <p key={index}>
            {text.split('\n')[0]}
            <small>to {to}</small>
          </p>
        ))}

      {device.push.shown.length > 0 && <h2>Notifications</h2>}
      {device.push.shown.map((message, index) => (
        <button key={index} onClick={() => device.push.tap(message)}>
          {message.text}
        </button>
      ))}

      {shared && <h2>Share sheet</h2>}
      {shared && <p style={{ whiteSpace: 'pre-wrap' }}>{shared}</p>}

      <h2>This phone</h2>
      <Switches device={device} />
    </>
  );
};
