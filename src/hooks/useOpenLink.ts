import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toast';
import { colors } from '@/theme';

const BROWSER_OPTIONS = { toolbarColor: colors.bar, controlsColor: colors.accent };

/** Returns a function that opens a web URL in the in-app browser. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    openBrowserAsync(url, BROWSER_OPTIONS).catch(() => showToast(t('chat.linkFailed'), 'danger'));
  };
}
