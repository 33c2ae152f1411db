import { createInstance } from 'i18next';

import en from 'res/langs/en';

export const i18n = createInstance();

i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Text components do not parse markup, so interpolated values need no escaping.
    interpolation: { escapeValue: false }
});
