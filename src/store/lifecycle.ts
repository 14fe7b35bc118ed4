import debounce from 'lodash.debounce';

import { audioService } from '../services/AudioService';
import { clockService } from '../services/ClockService';
import { backgroundFitter } from './plan/BackgroundFitter';
import { currentCause } from './plan/cause';
import { currentPlan } from './plan/currentPlan';
import { planDelivery } from './plan/PlanDelivery';
import { planSender } from './plan/PlanSender';
import { slideSender } from './plan/SlideSender';
import { usePlanStore } from './plan/usePlanStore';
import { useAccessStore } from './useAccessStore';
import { adoptSnapshot, useAudioStore } from './useAudioStore';
import { setDraft, useDraftStore } from './useDraftStore';
import { useGrantStore } from './useGrantStore';
import { usePermissionStore } from './usePermissionStore';
import { usePlayingStore } from './usePlayingStore';
import { useUsageStore } from './useUsageStore';
import { CHOICE_STORES, clearUserData, loadUserData } from './persistence/userData';

const RETRY_MS = 10_000;

let isStarted = false;

const retrySending = debounce(() => planSender.sendNow(), RETRY_MS);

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
    slideSender.plan = null;
    planSender.sendSoon(currentCause());
    if (headphoneId !== null) useUsageStore.getState().noteHeard(headphoneId);
};

const followDrag = (isDragging: boolean): void => {
    backgroundFitter.stop();
    if (isDragging) return slideSender.move();
    slideSender.stop();
    planSender.sendSoon('user');
};

/** The tile, the notification and the system settings may all have changed things meanwhile. */
export const enterForeground = async (): Promise<void> => {
    await Promise.all([useAudioStore.getState().refresh(), usePermissionStore.getState().refresh()]);
    useAccessStore.getState().keepTime();
    void useGrantStore.getState().refreshEntitlement();
};

/** Timers stop in the background, so everything is sent at once. */
export const leaveForeground = (): void => {
    setDraft(null);
    planSender.sendNow();
    backgroundFitter.fit();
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
    for (const store of [...CHOICE_STORES, useAccessStore, useAudioStore, useUsageStore]) store.subscribe(follow);
    useDraftStore.subscribe(({ draft }, before) => {
        if (draft !== before.draft) followDrag(draft !== null);
    });
    usePlanStore.subscribe(({ failures }, before) => {
        if (failures > before.failures) retrySending();
    });
    planDelivery.reset(useAudioStore.getState().fitKeys);
    follow();
    planSender.sendNow();
    isStarted = true;
    return true;
};

export const deleteAllData = async (): Promise<void> => {
    await useAudioStore.getState().erase();
    planDelivery.reset();
    await clearUserData();
    await useGrantStore.getState().refreshEntitlement();
};
