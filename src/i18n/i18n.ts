import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { BROWSER_STRINGS } from './browser';
import { APP_STRINGS } from './en/app';
import { EQ_STRINGS } from './en/eq';
import { GRAPH_STRINGS } from './en/graph';
import { HEADPHONE_STRINGS } from './en/headphones';
import { HEADROOM_STRINGS } from './en/headroom';
import { HOME_STRINGS } from './en/home';
import { IMPORT_STRINGS } from './en/import';
import { PRO_STRINGS } from './en/pro';
import { SCENE_STRINGS } from './en/scenes';
import { SEARCH_STRINGS } from './en/search';
import { SERVICE_STRINGS } from './en/service';
import { SETTINGS_STRINGS } from './en/settings';

const ENGLISH = {
    ...APP_STRINGS,
    ...EQ_STRINGS,
    ...GRAPH_STRINGS,
    ...HEADPHONE_STRINGS,
    ...HEADROOM_STRINGS,
    ...HOME_STRINGS,
    ...IMPORT_STRINGS,
    ...PRO_STRINGS,
    ...SCENE_STRINGS,
    ...SEARCH_STRINGS,
    ...SERVICE_STRINGS,
    ...SETTINGS_STRINGS,
};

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
