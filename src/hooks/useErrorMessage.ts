import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { parseApiError } from '@/api/ApiError';

/** Returns a function that translates any thrown value into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const { code } = parseApiError(error);
    const isOffline = code === 'network_error' && !onlineManager.isOnline();
    return isOffline ? t('common.needsConnection') : t(`errors.${code}`);
  };
}
