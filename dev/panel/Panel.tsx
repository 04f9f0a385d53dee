import { useState } from 'react';
import { useStore } from 'zustand';

import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/device';
import type { PhoneControls } from '../browser/PhoneControls';
import type { LoginRole } from '../demo/logins';
import { FileButton, Section, Select, Toggle } from './controls';

const LOGIN_LABELS: [LoginRole, string][] = [
  ['owner', 'Owner'],
  ['coauthor', 'Co-author'],
  ['follower', 'Follower'],
];
const PERMISSION_LABELS: [PermissionName, string][] = [
  ['photoLibrary', 'Photo library'],
  ['camera', 'Camera'],
  ['location', 'Location'],
  ['notifications', 'Notifications'],
];
const STATUSES: PermissionStatus[] = [
  'requestable',
  'granted',
  'limited',
  'blocked',
];

interface PanelProps {
  phone: PhoneControls;
  onRestart(loginRole?: LoginRole): void;
}

export function Panel({ phone, onRestart }: PanelProps) {
  const device = useStore(phone.store);
  const { setState } = phone.store;
  const [linkText, setLinkText] = useState('');

  async function reinstallApp(loginRole?: LoginRole) {
    await phone.uninstallApp();
    onRestart(loginRole);
  }

  return (
    <div className="sections">
      <Section title="Reinstall and sign in as">
        <div className="buttons">
          {LOGIN_LABELS.map(([role, label]) => (
            <button
              key={role}
              aria-pressed={device.loginRole === role}
              onClick={() => reinstallApp(role)}
            >
              {label}
            </button>
          ))}
          <button onClick={() => reinstallApp()}>Nobody</button>
        </div>
      </Section>

      <Section title="Phone">
        <Toggle
          label="Airplane mode"
          isOn={device.isAirplaneMode}
          onChange={isAirplaneMode => setState({ isAirplaneMode })}
        />
        <Toggle
          label="Wi-Fi (otherwise cellular)"
          isOn={device.isWifi}
          onChange={isWifi => setState({ isWifi })}
        />
        <Toggle
          label="App in the foreground"
          isOn={device.isForeground}
          onChange={isForeground => setState({ isForeground })}
        />
        <div className="buttons">
          <button onClick={() => onRestart()}>Restart app</button>
          <button onClick={() => phone.runBackgroundTasks()}>
            Background sync
          </button>
        </div>
      </Section>

      <Section title="Permissions">
        {PERMISSION_LABELS.map(([name, label]) => (
          <Select
            key={name}
            label={label}
            value={device.permissions[name]}
            options={STATUSES}
            onChange={status =>
              setState({
                permissions: { ...device.permissions, [name]: status },
              })
            }
          />
        ))}
        <Select
          label="Answer to a prompt"
          value={device.promptAnswer}
          options={STATUSES}
          onChange={promptAnswer => setState({ promptAnswer })}
        />
      </Section>

      <Section title="Photos and videos">
        <div className="buttons">
          <FileButton
            label="Add to library"
            onChoose={files =>
              files.forEach(file => phone.addLibraryFile(file))
            }
          />
          <FileButton
            label="Share into the app"
            onChoose={files => phone.shareFiles(files)}
          />
        </div>
        {Object.entries(device.albums).map(([albumName, paths]) => (
          <p key={albumName}>
            Album “{albumName}”: {paths.length} saved
          </p>
        ))}
      </Section>

      <Section title="Links">
        <input
          aria-label="Link"
          placeholder="A trip link or a roampost:// link"
          value={linkText}
          onChange={event => setLinkText(event.target.value)}
        />
        <div className="buttons">
          <button onClick={() => phone.openLink(linkText)}>Open</button>
          <button onClick={() => phone.scanQrCode(linkText)}>Scan as QR</button>
          <button onClick={() => setState({ clipboardText: linkText })}>
            Copy
          </button>
        </div>
        <p>Phone clipboard: {device.clipboardText || 'empty'}</p>
        <p>Last shared: {device.sharedTexts.at(-1) ?? 'nothing'}</p>
      </Section>

      <Section title="Notifications">
        {device.notifications.map(({ id, title, body }) => (
          <button
            key={id}
            className="notification"
            onClick={() => phone.pressNotification(id)}
          >
            <strong>{title}</strong>
            {body}
          </button>
        ))}
        {device.notifications.length === 0 && <p>None on this phone.</p>}
        <a href="/dev/mail" target="_blank">
          Open the mail inbox
        </a>
      </Section>
    </div>
  );
}
