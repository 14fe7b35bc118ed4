import AsyncStorage from '@react-native-async-storage/async-storage';

import { useStorageStore } from './useStorageStore';

const RETRY_MS = 5000;

const wanted = new Map<string, string>();
const onDisk = new Map<string, string | null>();
let isWriting = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

export const noteOnDisk = (key: string, text: string | null): void => {
    onDisk.set(key, text);
};

const unsavedKeys = (): string[] => [...wanted.keys()].filter((key) => wanted.get(key) !== onDisk.get(key));

/** One write at a time and the latest text wins, so that a slow write cannot land on top of a newer one. */
export const writeUnsaved = async (): Promise<void> => {
    if (isWriting) return;
    isWriting = true;
    clearTimeout(retryTimer);
    const failed = new Set<string>();
    const nextKey = (): string | undefined => unsavedKeys().find((key) => !failed.has(key));
    for (let key = nextKey(); key !== undefined; key = nextKey()) {
        const text = wanted.get(key) as string;
        try {
            await AsyncStorage.setItem(key, text);
            onDisk.set(key, text);
        } catch (error) {
            console.warn('[Storage] Could not save', key, error);
            failed.add(key);
        }
    }
    isWriting = false;
    useStorageStore.setState({ hasUnsaved: failed.size > 0 });
    if (failed.size > 0) retryTimer = setTimeout(writeUnsaved, RETRY_MS);
};

export const queueWrite = (key: string, text: string): void => {
    wanted.set(key, text);
    void writeUnsaved();
};
