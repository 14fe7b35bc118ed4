import { useMemo } from 'react';

import { byLatestUse, unlockedHeadphones } from '../rules/headphones/slots';
import { isHeadphoneRoute } from '../rules/routes';
import { useAccessStore } from '../store/useAccessStore';
import { useAudioStore } from '../store/useAudioStore';
import { useHeadphoneStore } from '../store/useHeadphoneStore';
import { usePlayingStore } from '../store/usePlayingStore';
import { useUsageStore } from '../store/useUsageStore';
import type { Headphone } from '../types/library';

export const useHeadphone = (id: string | null): Headphone | null =>
    useHeadphoneStore(({ headphones }) => headphones.find((headphone) => headphone.id === id) ?? null);

export const useUnlockedHeadphones = (): Headphone[] => {
    const headphones = useHeadphoneStore((store) => store.headphones);
    const access = useAccessStore((store) => store.access);
    const usage = useUsageStore();
    return useMemo(() => unlockedHeadphones(headphones, usage, access), [headphones, usage, access]);
};

export const useHeardHeadphone = (): Headphone | null => useHeadphone(usePlayingStore((store) => store.headphoneId));

/** The one that is heard; on the speaker, the last one used, so that its graph is still there. */
export const useShownHeadphone = (): Headphone | null => {
    const heardId = usePlayingStore((store) => store.headphoneId);
    const usage = useUsageStore();
    const lastId = useHeadphoneStore(({ headphones }) => byLatestUse(headphones, usage)[0]?.id ?? null);
    const isOnHeadphones = useAudioStore(({ route }) => isHeadphoneRoute(route));
    return useHeadphone(heardId ?? (isOnHeadphones ? null : lastId));
};
