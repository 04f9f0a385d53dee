import { useTranslation } from 'react-i18next';

import { useServices } from '../../platform/ServicesContext';
import { showToast } from './toast';

/** Returns a function that opens the system's share sheet. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { shareSheet } = useServices();

  return text => {
    shareSheet
      .shareText(text)
      .catch(() => showToast(t('errors.unknown'), 'danger'));
  };
}
