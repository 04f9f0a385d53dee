import './panel.css';

import { createRoot } from 'react-dom/client';

import { PreviewPage } from './PreviewPage';

const phoneUrl = new URL(location.href);
// A frame may not load the exact URL of its parent.
phoneUrl.searchParams.set('framed', 'true');
// The query signs the phone in, which a reload must not repeat.
history.replaceState(null, '', location.pathname);

createRoot(document.getElementById('root')!).render(
  <PreviewPage phoneUrl={phoneUrl.href} />,
);
