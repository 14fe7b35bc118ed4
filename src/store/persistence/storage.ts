import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistOptions } from 'zustand/middleware';

import { FROM_FORMAT_1 } from '../../rules/stored/fromFormat1';
import { readStored, STORED_VERSION } from '../../rules/stored/readStored';
import type { Shape } from '../../rules/stored/readStored';
import { clockService } from '../../services/ClockService';
import { isoOf } from '../../utils/time';
import { useStorageStore } from './useStorageStore';
import { noteOnDisk, queueWrite } from './writeQueue';

const SET_ASIDE_PREFIX = 'set-aside/';

/** Format 1 kept it under `headphones`, whose own loading reports any damage. */
const loadFormat1Usage = async <State>(shape: Shape<State>): Promise<Partial<State>> => {
    const reading = readStored((await AsyncStorage.getItem('headphones')) ?? '', shape, FROM_FORMAT_1.usage);
    return reading.isNewer ? {} : reading.state;
};

const load = async <State>(key: string, shape: Shape<State>): Promise<Partial<State>> => {
    const text = await AsyncStorage.getItem(key);
    noteOnDisk(key, text);
    if (text === null) return key === 'usage' ? loadFormat1Usage(shape) : {};
    const reading = readStored(text, shape, FROM_FORMAT_1[key]);
    if (reading.isNewer) {
        useStorageStore.setState({ status: 'newer' });
        return {};
    }
    if (!reading.isWhole) {
        // If the copy cannot be made, loading fails and the original is never written over.
        await AsyncStorage.setItem(`${SET_ASIDE_PREFIX}${key}/${isoOf(clockService.nowMs())}`, text);
        useStorageStore.setState({ hasSetAside: true });
    }
    return reading.state;
};

/** Stores the fields that the shape names, and checks them when they are read back. */
export const storedAs = <State, Store extends State>(
    key: string,
    shape: Shape<State>,
): PersistOptions<Store, Partial<State>> => ({
    name: key,
    version: STORED_VERSION,
    skipHydration: true,
    partialize: (store: State) =>
        Object.fromEntries(Object.keys(shape).map((field) => [field, store[field as keyof State]])) as Partial<State>,
    onRehydrateStorage: () => (_, error) => {
        if (!error) return;
        console.warn('[Storage] Could not load', key, error);
        useStorageStore.setState({ status: 'unreadable' });
    },
    storage: {
        getItem: async () => ({ version: STORED_VERSION, state: await load(key, shape) }),
        setItem: (_, document) => {
            if (useStorageStore.getState().status === 'ready') queueWrite(key, JSON.stringify(document));
        },
        removeItem: () => AsyncStorage.removeItem(key),
    },
});

export const removeSetAside = async (): Promise<void> => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(SET_ASIDE_PREFIX)));
    useStorageStore.setState({ hasSetAside: false });
};
