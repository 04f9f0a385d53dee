import { useTranslation } from 'react-i18next';

import { useServices } from '../../platform/ServicesContext';
import { showToast } from './toast';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  return text => {
    clipboard.setText(text);
    showToast(t('copied'), 'success');
  };
}
