import 'virtual:tokens.css';
import './styles/base.css';
import './styles/controls.css';
import './styles/landscape.css';
import './styles/message.css';

import { createRoot } from 'react-dom/client';
import { ErrorBoundary } from 'react-error-boundary';

import { LoadFailure } from './components/LoadFailure';
import { startRefreshing } from './data/refresh';
import { preloadDialogs } from './lazyComponents';
import { TripPage } from './trip/TripPage';

createRoot(document.getElementById('root')!).render(
  <ErrorBoundary FallbackComponent={LoadFailure}>
    <TripPage />
  </ErrorBoundary>,
);
void startRefreshing().then(preloadDialogs);

// base.css declares only the Latin subset. A browser downloads the others as text needs them.
void import('pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css');
