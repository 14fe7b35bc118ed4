import { buildWeb, DEFAULT_FOLDER } from './web/buildWeb';
import { runScript } from './web/runScript';

runScript(async () => {
    const folder = process.argv[2] ?? DEFAULT_FOLDER;
    await buildWeb(folder);
    console.log(`Serve ${folder} as the root of any static site. Sound needs HTTPS or localhost.`);
});
