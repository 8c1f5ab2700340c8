import './phoneManners.ts';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App.tsx';
import { systemClock } from '../../src/shared/device/systemClock.ts';
import { createFakeDevice } from '../standIns/device.ts';
import { Panel } from './Panel.tsx';

const { timeZone, hour12 } = Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

const device = createFakeDevice({
  serverUrl: `${location.origin}/api`,
  clock: systemClock,
  locale: { timeZone, uses24HourClock: !hour12, firstWeekday: 7 },
  disk: sessionStorage,
  initialUrl: parent.location.href,
});

// An invite link opens the preview. Like a phone, it is handed the link once and not on reload.
if (parent !== window) parent.history.replaceState(null, '', '/');

// For the browser's console, and for taking screenshots.
Object.assign(window, { device });

const services = { ...device, copyText: (text: string) => navigator.clipboard.writeText(text) };
const phone = document.getElementById('phone');
const panel = parent.document.getElementById('panel');
if (phone) createRoot(phone).render(<App services={services} />);
if (panel) createRoot(panel).render(<Panel device={device} />);
