import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistOptions } from 'zustand/middleware';

import { FROM_FORMAT_1 } from '../../rules/stored/fromFormat1';
import { readStored, STORED_VERSION, storedText } from '../../rules/stored/readStored';
import type { Shape } from '../../rules/stored/readStored';
import { clockService } from '../../services/ClockService';
import { isoOf } from '../../utils/time';
import { useStorageStore } from './useStorageStore';
import { noteOnDisk, queueWrite } from './writeQueue';

const SET_ASIDE_PREFIX = 'set-aside/';
const LAST_GOOD_PREFIX = 'last-good/';

/** Format 1 kept it under `headphones`, whose own loading reports any damage. */
const loadFormat1Usage = async <State>(shape: Shape<State>): Promise<Partial<State>> => {
    const reading = readStored((await AsyncStorage.getItem('headphones')) ?? '', shape, FROM_FORMAT_1.usage);
    return reading.isNewer ? {} : reading.state;
};

const readText = async (key: string): Promise<string | null> => {
    const text = await AsyncStorage.getItem(key);
    noteOnDisk(key, text);
    return text;
};

/** If this fails, so does loading, and the damaged text is never written over. */
const setAside = (key: string, suffix: string, text: string): Promise<void> =>
    AsyncStorage.setItem(`${SET_ASIDE_PREFIX}${key}/${suffix}`, text);

const load = async <State>(key: string, shape: Shape<State>): Promise<Partial<State>> => {
    const [text, copyText] = await Promise.all([readText(key), readText(LAST_GOOD_PREFIX + key)]);
    const reading = readStored(text ?? '', shape, FROM_FORMAT_1[key]);
    if (reading.isNewer) {
        useStorageStore.setState({ status: 'newer' });
        return {};
    }
    if (reading.isWhole) return reading.state;

    const copy = readStored(copyText ?? '', shape);
    if (!copy.isNewer && copy.isWhole) {
        // Only the latest is kept: nothing was lost, and all keys share 6 MB on Android.
        await setAside(key, 'restored', text ?? '');
        useStorageStore.setState({ hasRestored: true });
        return copy.state;
    }
    if (text === null) return key === 'usage' ? loadFormat1Usage(shape) : {};
    await setAside(key, isoOf(clockService.nowMs()), text);
    useStorageStore.setState({ hasSetAside: true });
    return reading.state;
};

/** Two writes, one after the other, so that one cut short leaves the other whole. */
const save = (key: string, state: unknown): void => {
    const text = storedText(state);
    queueWrite(key, text);
    queueWrite(LAST_GOOD_PREFIX + key, text);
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
        setItem: (_, { state }) => {
            if (useStorageStore.getState().status === 'ready') save(key, state);
        },
        removeItem: () => AsyncStorage.removeItem(key),
    },
});

export const removeSetAside = async (): Promise<void> => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(SET_ASIDE_PREFIX)));
    useStorageStore.getState().acknowledgeDamage();
};
