import { useEffect, useRef } from 'react';

import {
  useNotificationPresses,
  usePermissionPromptOnJoin,
} from '../features/notifications';
import { MediaImportHost } from '../features/steps';
import { useHasAccount } from '../hooks';
import { useAppLinks } from './appLinks';
import { navigationRef } from './navigationRef';

function useWelcomeAfterLastAccount(): void {
  const hasAccount = useHasAccount();
  const hadAccount = useRef(hasAccount);

  useEffect(() => {
    if (hadAccount.current && !hasAccount) {
      navigationRef.resetRoot({ routes: [{ name: 'Welcome' }] });
    }
    hadAccount.current = hasAccount;
  }, [hasAccount]);
}

/** App-wide behaviour that navigates. It mounts once navigation is ready. */
export function RootEffects() {
  useAppLinks();
  useNotificationPresses();
  usePermissionPromptOnJoin();
  useWelcomeAfterLastAccount();
  return <MediaImportHost />;
}
