import { useTranslation } from 'react-i18next';

import { Formatter } from '@/i18n/Formatter';

/** Returns date, time and number formatting for the current language. */
export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  return new Formatter(i18n.language, t);
}
