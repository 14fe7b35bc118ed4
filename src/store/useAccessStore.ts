import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { accessAt, expiriesMs, isPro, withClockRead } from '../rules/access';
import { clockService } from '../services/ClockService';
import type { Access } from '../types/grants';
import { isSameJson } from '../utils/isSameJson';
import { MINUTE_MS } from '../utils/time';
import { useAudioStore } from './useAudioStore';
import { useGrantStore } from './useGrantStore';

/** What the grants allow at this minute. */
interface AccessStore {
    nowMs: number;
    access: Access;
    isPro: boolean;
    /** Reads the clock, and does so again at the next minute or expiry. */
    keepTime: () => void;
}

let timer: ReturnType<typeof setTimeout> | undefined;

export const useAccessStore = create<AccessStore>()((set, get) => ({
    nowMs: 0,
    access: accessAt(useGrantStore.getState(), 0),
    isPro: false,
    keepTime: () => {
        const nowMs = clockService.nowMs();
        const stored = useGrantStore.getState();
        const grants = { ...stored, ...withClockRead(stored, nowMs, useAudioStore.getState().trigger.unlockEndedMs) };
        if (!isSameJson(grants, stored)) useGrantStore.setState(grants);

        const before = get();
        const access = accessAt(grants, nowMs);
        set({
            nowMs,
            access: shallow(access, before.access) ? before.access : access,
            isPro: isPro(grants.entitlement, nowMs),
        });
        // The store knows whether a plan was renewed, and keeps its own time.
        if (before.isPro && !get().isPro) void grants.refreshEntitlement();

        const nextMs = Math.min(nowMs - (nowMs % MINUTE_MS) + MINUTE_MS, ...expiriesMs(grants, nowMs));
        clearTimeout(timer);
        timer = setTimeout(get().keepTime, nextMs - nowMs);
    },
}));

export const currentAccess = (): Access => useAccessStore.getState().access;
