import { readSavedSession } from '../../src/features/session/savedSession.ts';
import type { FakeDevice } from '../standIns/device.ts';

type SwitchProps = { label: string; onChange: (isOn: boolean) => void };

const Checkable = ({ label, onChange }: SwitchProps) => (
  <label>
    {label}
    <input type="checkbox" onChange={event => onChange(event.target.checked)} />
  </label>
);

const endTrial = async (device: FakeDevice): Promise<void> => {
  const session = await readSavedSession(device.storage.cache);
  if (session?.familyId) await fetch(`/end-trial/${session.familyId}`, { method: 'POST' });
};

export const Switches = ({ device }: { device: FakeDevice }) => {
  const { billing, lockPrompt, network, push, setAppState } = device;

  /** A person leaves the app to change a system setting, and the app notices on their return. */
  const inSystemSettings = (change: () => void): void => {
    setAppState('background');
    change();
    setAppState('active');
  };

  return (
    <>
      <Checkable label="Airplane mode" onChange={network.setAirplaneMode} />
      <Checkable
        label="App in the background"
        onChange={isOn => setAppState(isOn ? 'background' : 'active')}
      />
      <Checkable
        label="Face ID fails"
        onChange={isOn => (lockPrompt.answer = isOn ? 'failed' : 'passed')}
      />
      <Checkable
        label="No biometrics enrolled"
        onChange={isOn => inSystemSettings(() => (lockPrompt.enrolled = isOn ? null : 'faceId'))}
      />
      <Checkable
        label="Notifications denied"
        onChange={isOn => inSystemSettings(() => (push.setting = isOn ? 'denied' : 'granted'))}
      />
      <Checkable label="App store down" onChange={isOn => (billing.reachable = !isOn)} />
      <button onClick={() => endTrial(device)}>End this family’s trial</button>
    </>
  );
};
