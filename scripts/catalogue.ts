import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildCatalogue } from './catalogue/buildCatalogue';
import { downloadCatalogue } from './catalogue/downloadCatalogue';
import { keepOrBuildCatalogue } from './catalogue/ensureCatalogue';
import { PLACES } from './catalogue/places';
import { runScript } from './web/runScript';

const USAGE = `Usage: npm run catalogue [-- FOLDER | --require-full]
  (nothing)       download AutoEq's data and build the catalogue from it
  FOLDER          build it from a folder in AutoEq's layout
  --require-full  keep a full catalogue, else build one from AUTOEQ_DIR, else download; fail on partial data`;

runScript(async () => {
    const { values, positionals } = parseArgs({
        options: { 'require-full': { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
        allowPositionals: true,
    });
    if (positionals.length > 1) throw new Error(USAGE);
    const mustBeFull = values['require-full'] ?? false;
    if (values.help) console.log(USAGE);
    // npm runs scripts in the project's root, and keeps the folder that the command was typed in as INIT_CWD.
    else if (positionals.length === 1)
        buildCatalogue(path.resolve(process.env.INIT_CWD ?? '', positionals[0]), PLACES.assetFile, mustBeFull);
    else if (!(mustBeFull && keepOrBuildCatalogue(PLACES, mustBeFull))) downloadCatalogue(PLACES, mustBeFull);
});
