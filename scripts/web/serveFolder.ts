import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

const LOOPBACK = '127.0.0.1';
const HIGHEST_PORT = 65535;

export const ANY_FREE_PORT = 0;

export interface Site {
    url: string;
    port: number;
    server: Server;
}

export const parsePort = (text: string): number => {
    if (/^\d+$/.test(text) && Number(text) <= HIGHEST_PORT) return Number(text);
    throw new Error(`PORT must be a whole number from 0 to ${HIGHEST_PORT}, not "${text}".`);
};

/** Serves the folder on loopback, at the first free port from the wanted one upwards. */
export const serveFolder = async (folder: string, wantedPort: number): Promise<Site> => {
    // Without `dev` the file list is read once, and a rebuild would break the running site.
    const server = createServer(sirv(folder, { single: true, dev: true }));
    try {
        await once(server.listen(wantedPort, LOOPBACK), 'listening');
    } catch (error) {
        const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
        if (isTaken && wantedPort < HIGHEST_PORT) return serveFolder(folder, wantedPort + 1);
        throw error;
    }
    const { port } = server.address() as AddressInfo;
    return { url: `http://${LOOPBACK}:${port}`, port, server };
};
