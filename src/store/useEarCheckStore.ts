import { create } from 'zustand';

import { DIP_MS, dippedSound } from '../rules/status/earCheck';
import type { Sound } from '../types/sound';
import { useAudioStore } from './useAudioStore';

export type EarCheckStep = 'ready' | 'dipping' | 'asking' | 'passed' | 'failed';

interface EarCheckStore {
    /** Null while no check is open. */
    step: EarCheckStep | null;
    /** The listener heard no dip. It holds until the output or mode changes, or the equalizer restarts. */
    hasFailed: boolean;
    open: () => void;
    dip: (sound: Sound) => Promise<void>;
    answer: (wentQuiet: boolean) => void;
    close: () => Promise<void>;
}

export const useEarCheckStore = create<EarCheckStore>()((set, get) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const endDip = async (): Promise<void> => {
        clearTimeout(timer);
        if (get().step === 'dipping') await useAudioStore.getState().compare(null);
    };
    const ask = async (): Promise<void> => {
        await endDip();
        if (get().step === 'dipping') set({ step: 'asking' });
    };
    useAudioStore.subscribe(({ connection, status, isCompatMode }, before) => {
        const isInterrupted = connection !== before.connection || status !== before.status;
        if (isInterrupted) void get().close();
        if (isInterrupted || isCompatMode !== before.isCompatMode) set({ hasFailed: false });
    });
    return {
        step: null,
        hasFailed: false,
        open: () => set({ step: 'ready' }),
        dip: async (sound) => {
            set({ step: 'dipping' });
            timer = setTimeout(ask, DIP_MS);
            await useAudioStore.getState().compare(dippedSound(sound));
            // A dip that the service refused says nothing about the phone.
            if (useAudioStore.getState().hasFailed) {
                clearTimeout(timer);
                set({ step: null });
            }
        },
        answer: (wentQuiet) => set({ step: wentQuiet ? 'passed' : 'failed', hasFailed: !wentQuiet }),
        close: async () => {
            await endDip();
            set({ step: null });
        },
    };
});
