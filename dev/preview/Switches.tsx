import type { FakeDevice } from '../standIns/device.ts';

const Checkable = ({ label, onChange }: { label: string; onChange: (isOn: boolean) => void }) => (
  <label>
    {label}
    <input type="checkbox" onChange={event => onChange(event.target.checked)} />
  </label>
);

export const Switches = ({ device }: { device: FakeDevice }) => (
  <>
    <Checkable label="Airplane mode" onChange={device.network.setAirplaneMode} />
    <Checkable
      label="App in the background"
      onChange={isOn => device.setAppState(isOn ? 'background' : 'active')}
    />
  </>
);
