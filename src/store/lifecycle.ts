import { audioService } from '../services/AudioService';
import { clockService } from '../services/ClockService';
import { currentCause } from './plan/cause';
import { currentPlan } from './plan/currentPlan';
import { planSender } from './plan/PlanSender';
import { useAccessStore } from './useAccessStore';
import { adoptSnapshot, useAudioStore } from './useAudioStore';
import { setDraft, useDraftStore } from './useDraftStore';
import { useGrantStore } from './useGrantStore';
import { useHeadphoneStore } from './useHeadphoneStore';
import { usePermissionStore } from './usePermissionStore';
import { usePlayingStore } from './usePlayingStore';
import { CHOICE_STORES, clearUserData, loadUserData } from './persistence/userData';

let isStarted = false;

const follow = (): void => {
    const { output, owner, scene, sceneCause, loudnessStep, trigger } = currentPlan().choice;
    const headphoneId = output?.headphoneId ?? null;
    usePlayingStore.setState({
        headphoneId,
        isBypassed: owner === null,
        scene,
        sceneCause,
        loudnessStep,
        triggerCount: trigger.count,
    });
    planSender.update(currentCause());
    if (headphoneId !== null) useHeadphoneStore.getState().noteHeard(headphoneId);
};

/** The tile, the notification and the system settings may all have changed things meanwhile. */
export const enterForeground = async (): Promise<void> => {
    await Promise.all([useAudioStore.getState().refresh(), usePermissionStore.getState().refresh()]);
    useAccessStore.getState().keepTime();
    void useGrantStore.getState().refreshEntitlement();
};

export const leaveForeground = (): void => {
    setDraft(null);
    planSender.finish();
};

/** Loads the stored data and then ties the stores to the services. False when the data cannot be used. */
export const startUp = async (): Promise<boolean> => {
    // Android keeps the process for the service, and mounts the app on it again each time it is reopened.
    if (isStarted) return enterForeground().then(() => true);
    if (!(await loadUserData())) return false;
    audioService.subscribe(adoptSnapshot);
    await enterForeground();

    const { keepTime } = useAccessStore.getState();
    clockService.subscribe(keepTime);
    useGrantStore.subscribe(keepTime);
    for (const store of [...CHOICE_STORES, useAccessStore, useAudioStore]) store.subscribe(follow);
    useDraftStore.subscribe(({ draft }, before) => {
        if (draft !== before.draft) planSender.slide(draft);
    });
    follow();
    isStarted = true;
    return true;
};

export const deleteAllData = async (): Promise<void> => {
    await useAudioStore.getState().erase();
    planSender.forget();
    await clearUserData();
    await useGrantStore.getState().refreshEntitlement();
};
