import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { BROWSER_STRINGS } from './browser';
import { APP_STRINGS } from './en/app';
import { HEADPHONE_STRINGS } from './en/headphones';
import { SOUND_STRINGS } from './en/sound';

const ENGLISH = { ...APP_STRINGS, ...HEADPHONE_STRINGS, ...SOUND_STRINGS };

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof ENGLISH; browser: typeof BROWSER_STRINGS };
    }
}

// eslint-disable-next-line import/no-named-as-default-member
void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: ENGLISH } },
    initAsync: false,
    // Nothing is ever rendered as markup, and escaping would garble names such as "B&O".
    interpolation: { escapeValue: false },
});

export const i18n = i18next;
