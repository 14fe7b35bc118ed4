import { buildWeb, DEFAULT_FOLDER } from './web/buildWeb';
import { runScript } from './web/runScript';
import { ANY_FREE_PORT, parsePort, serveFolder } from './web/serveFolder';

const DEFAULT_PORT = 8080;

runScript(async () => {
    const wantedPort = process.env.PORT ? parsePort(process.env.PORT) : DEFAULT_PORT;
    await buildWeb(DEFAULT_FOLDER);
    const { url, port } = await serveFolder(DEFAULT_FOLDER, wantedPort);
    if (wantedPort !== ANY_FREE_PORT && port !== wantedPort) {
        console.log(
            `\nPort ${wantedPort} is taken, so this is on ${port}. A browser keeps each port's settings apart.`,
        );
    }
    console.log(`\nHeadphone Equalizer is at ${url} (Ctrl+C stops it)`);
});
