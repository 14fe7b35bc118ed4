// Builds the Android bundle, which catches imports that only a browser accepts, and looks at what is in it.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BROWSER_STRINGS } from '../src/i18n/browser';
import { HOME_STRINGS } from '../src/i18n/en/home';
import { loadCatalogue } from './catalogue/loadCatalogue';
import { exportWithExpo } from './web/exportWithExpo';
import { runScript } from './web/runScript';

const FOLDER = '.cache/android-bundle';
const SCRIPTS = join(FOLDER, '_expo/static/js/android');

runScript(async () => {
    const catalogue = await loadCatalogue();
    exportWithExpo('android', FOLDER);
    const bundle = Buffer.concat(readdirSync(SCRIPTS).map((name) => readFileSync(join(SCRIPTS, name))));

    const wanted = [HOME_STRINGS.onboarding.title, 'SystemAudio', ...catalogue.sources];
    const unwanted = [BROWSER_STRINGS.phone.title, BROWSER_STRINGS.player.appName, 'simulated-phone', 'effectWorklet'];
    const faults = [
        ...wanted.filter((text) => !bundle.includes(text)).map((text) => `lacks "${text}"`),
        ...unwanted.filter((text) => bundle.includes(text)).map((text) => `holds the browser's "${text}"`),
    ];
    if (faults.length > 0) throw new Error(`The Android bundle ${faults.join(' and ')}.`);
    console.log('The Android bundle holds the app and its catalogue, and nothing of the simulated phone.');
});
