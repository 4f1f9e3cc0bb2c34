import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/toast.js';
import { useServices } from '../store/ServicesContext.js';

/** Gives a function that hands an address to the phone, and says whether an app took it. */
export function useOpenUrl() {
  const { openUrl } = useServices();
  const { t } = useTranslation();
  return async (url) => {
    try {
      await openUrl(url);
      return true;
    } catch {
      showToast({ message: t('failure.notOpened'), tone: 'danger' });
      return false;
    }
  };
}
