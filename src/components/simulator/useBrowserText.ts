import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { BROWSER_STRINGS } from '../../i18n/browser';
import { i18n } from '../../i18n/i18n';

i18n.addResourceBundle('en', 'browser', BROWSER_STRINGS);

export const useBrowserText = (): TFunction<'browser'> => useTranslation('browser').t;
