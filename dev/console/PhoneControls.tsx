import type {ReactElement} from 'react';
import {
  setPhoneSetting,
  usePhoneSetting,
  type PhoneSettingName,
} from '../preview/phone/phoneSettings';
import {getPhoneWindow} from './PhoneFrame';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Switch({label, isOn, onChange}: SwitchProps): ReactElement {
  return (
    <label className="switch">
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface SettingSwitchProps {
  label: string;
  name: PhoneSettingName;
}

function SettingSwitch({label, name}: SettingSwitchProps): ReactElement {
  return (
    <Switch
      label={label}
      isOn={usePhoneSetting(name)}
      onChange={isOn => setPhoneSetting({name, value: isOn})}
    />
  );
}

interface Props {
  isDark: boolean;
  onChangeIsDark: (isDark: boolean) => void;
}

export function PhoneControls({isDark, onChangeIsDark}: Props): ReactElement {
  return (
    <section className="card phone-controls" aria-label="Phone settings">
      <SettingSwitch label="Airplane mode" name="isOffline" />
      <SettingSwitch
        label="Deny notifications"
        name="isNotificationPermissionDenied"
      />
      <SettingSwitch label="Deny photos" name="isPhotoPermissionDenied" />
      <Switch label="Dark mode" isOn={isDark} onChange={onChangeIsDark} />
      <button onClick={() => getPhoneWindow().location.reload()}>
        Restart app
      </button>
    </section>
  );
}
