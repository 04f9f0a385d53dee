import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import { parseAppLink, type AppLink } from '../domain/links';
import { useServices } from '../platform/ServicesContext';
import { navigationRef } from './navigationRef';

/** Only fills a form: connecting and following always take the user's tap. */
export function openAppLink(appLink: AppLink): void {
  if (appLink.type === 'follow') {
    navigationRef.navigate('LinkEntry', { link: appLink.link });
  } else {
    const { serverUrl, code } = appLink;
    navigationRef.navigate('ServerConnect', { serverUrl, code });
  }
}

/** Opens the link that started the app, and those that arrive while it runs. */
export function useAppLinks(): void {
  const { t } = useTranslation();
  const { deepLinks } = useServices();

  useEffect(() => {
    function openUrl(url: string | null) {
      if (url === null) {
        return;
      }
      const appLink = parseAppLink(url);
      if (appLink) {
        openAppLink(appLink);
      } else {
        showToast(t('unreadableLink'), 'danger');
      }
    }
    void deepLinks.getInitialUrl().then(openUrl);
    return deepLinks.subscribe(openUrl);
  }, [deepLinks, t]);
}
