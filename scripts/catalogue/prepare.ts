// metro.config.js runs this before any bundling.
import { runScript } from '../web/runScript';
import { ensureCatalogue } from './ensureCatalogue';

runScript(async () => {
    await ensureCatalogue();
});
