import { z } from 'zod';

import type { Route } from '../../types/plan';

/** Bluetooth's own limit, in bytes there. */
export const MAX_NAME_LENGTH = 248;

const ADDRESS_BITS = 48;
const FNV_OFFSET = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

export const deviceSchema = z.union([
    z.object({ kind: z.enum(['bluetooth', 'car', 'usb']), name: z.string().min(1).max(MAX_NAME_LENGTH) }),
    z.object({ kind: z.enum(['wired', 'speaker']) }),
]);

/** Something that the simulated phone can play through. */
export type Device = z.infer<typeof deviceSchema>;

/** An FNV-1a hash, so that the same name always gives the same address, as the same headphone would. */
const addressOf = (name: string): string =>
    new TextEncoder()
        .encode(name)
        .reduce((hash, byte) => BigInt.asUintN(ADDRESS_BITS, (hash ^ BigInt(byte)) * FNV_PRIME), FNV_OFFSET)
        .toString(16)
        .toUpperCase()
        .padStart(ADDRESS_BITS / 4, '0')
        .replace(/..(?!$)/g, '$&:');

/** What Android would report. It hides a Bluetooth device's address and class from an app without the permission. */
export const routeOf = (device: Device, hasBluetoothPermission: boolean): Route => {
    switch (device.kind) {
        case 'bluetooth':
        case 'car': {
            const { name } = device;
            const key = hasBluetoothPermission ? `bluetooth:${addressOf(name)}` : `name:${name}`;
            const isLoudspeaker = hasBluetoothPermission && device.kind === 'car';
            return { kind: 'bluetooth', key, name, mayAsk: hasBluetoothPermission && !isLoudspeaker, isLoudspeaker };
        }
        case 'usb':
            return { kind: 'usb', key: `usb:${device.name}`, name: device.name, mayAsk: true, isLoudspeaker: false };
        case 'wired':
            return { kind: 'wired', key: 'wired', name: null, mayAsk: true, isLoudspeaker: false };
        case 'speaker':
            return { kind: 'speaker', key: null, name: null, mayAsk: false, isLoudspeaker: false };
    }
};
