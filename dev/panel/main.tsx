import './panel.css';

import { createRoot } from 'react-dom/client';

import { PreviewPage } from './PreviewPage';

const MAX_PHONE_WIDTH = 600;

const phoneUrl = `phone.html${location.search}`;

if (window.innerWidth <= MAX_PHONE_WIDTH) {
  location.replace(phoneUrl);
} else {
  history.replaceState(null, '', location.pathname);
  createRoot(document.getElementById('root')!).render(
    <PreviewPage phoneUrl={phoneUrl} />,
  );
}
