import { INITIAL_EQ } from '../../rules/eq';
import { INITIAL_USAGE } from '../../rules/headphones/slots';
import { INITIAL_LIBRARY } from '../../rules/library';
import { INITIAL_SCENES } from '../../rules/scenes';
import { INITIAL_SETTINGS } from '../../rules/settings';
import type { UserData } from '../../types/userData';
import { removeSetAside } from './storage';
import { useEqStore } from '../useEqStore';
import { useGrantStore } from '../useGrantStore';
import { useHeadphoneStore } from '../useHeadphoneStore';
import { useSceneStore } from '../useSceneStore';
import { useSettingsStore } from '../useSettingsStore';
import { useUsageStore } from '../useUsageStore';
import { useStorageStore } from './useStorageStore';

/** The stores that only the user changes. */
export const CHOICE_STORES = [useHeadphoneStore, useEqStore, useSceneStore, useSettingsStore];
// Usage is saved first, because format 1 kept it in the headphones' key.
const STORES = [useUsageStore, ...CHOICE_STORES, useGrantStore];

export const readUserData = (): UserData => ({
    library: useHeadphoneStore.getState(),
    usage: useUsageStore.getState(),
    eq: useEqStore.getState(),
    scenes: useSceneStore.getState(),
    grants: useGrantStore.getState(),
    settings: useSettingsStore.getState(),
});

/** False when it cannot be read, or is from a newer version; it is then left exactly as it is. */
export const loadUserData = async (): Promise<boolean> => {
    useStorageStore.setState({ status: 'loading' });
    await Promise.all(STORES.map((store) => store.persist.rehydrate()));
    if (useStorageStore.getState().status !== 'loading') return false;
    useStorageStore.setState({ status: 'ready' });
    // Saves what was migrated or rescued, and mends the copies. What is on disk already is not written again.
    STORES.forEach(({ setState }) => (setState as (change: object) => void)({}));
    return true;
};

/** Everything but the entitlement. */
export const clearUserData = async (): Promise<void> => {
    useHeadphoneStore.setState(INITIAL_LIBRARY);
    useUsageStore.setState(INITIAL_USAGE);
    useEqStore.setState(INITIAL_EQ);
    useSceneStore.setState(INITIAL_SCENES);
    useSettingsStore.setState(INITIAL_SETTINGS);
    useGrantStore.setState({ unlocks: [] });
    await removeSetAside();
};
