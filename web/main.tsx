import 'virtual:fonts.css';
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
