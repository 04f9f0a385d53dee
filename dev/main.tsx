import './browser/airplaneMode';
import './preview/phone.css';
import './preview/setUpReactNativeWeb';

import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { createBrowserServices } from './browser/createBrowserServices';
import { PhoneControls } from './browser/PhoneControls';
import { signInToDemo } from './browser/signInToDemo';
import type { LoginRole } from './demo/logins';

async function startPhone(): Promise<void> {
  const services = await createBrowserServices();
  const phone = new PhoneControls(services);

  // The app chooses its first screen when it mounts, so a sign-in comes before.
  const query = new URLSearchParams(location.search);
  const loginRole = query.get('login') as LoginRole | null;
  const credentials = query.get('credentials');
  history.replaceState(null, '', location.pathname);
  if (credentials) {
    await phone.signIn(JSON.parse(credentials));
  } else if (loginRole && !phone.store.getState().loginRole) {
    await signInToDemo(phone, loginRole);
  }

  document.body.classList.toggle('framed', window.parent !== window);
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
  window.phone = phone;
  window.parent.postMessage('phone-started', location.origin);
}

startPhone().catch(error => {
  document.body.textContent = `The preview could not start: ${error}`;
  throw error;
});
