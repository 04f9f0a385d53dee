import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { PhoneControls } from '../browser/PhoneControls';
import type { LoginRole } from '../demo/logins';
import { Panel } from './Panel';

function BackgroundCover({ phone }: { phone: PhoneControls }) {
  const isForeground = useStore(phone.store, state => state.isForeground);
  return (
    !isForeground && <div className="cover">The app is in the background</div>
  );
}

/** The app in a phone-sized frame, with the panel beside it. */
export function PreviewPage({ phoneUrl }: { phoneUrl: string }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneControls | null>(null);

  useEffect(() => {
    function handleMessage({ data }: MessageEvent) {
      if (data === 'phone-started') {
        setPhone(frameRef.current!.contentWindow!.phone);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  function restartApp(loginRole?: LoginRole) {
    frameRef.current!.contentWindow!.location.replace(
      `/?login=${loginRole ?? ''}`,
    );
  }

  return (
    <main>
      <div className="phone">
        <iframe ref={frameRef} src={phoneUrl} title="Phone" />
        {phone && <BackgroundCover phone={phone} />}
      </div>
      <aside>
        <h1>Roampost preview</h1>
        {phone ? (
          <Panel phone={phone} onRestart={restartApp} />
        ) : (
          <p>Starting the app…</p>
        )}
      </aside>
    </main>
  );
}
