import { create } from 'zustand';

import { DIP_MS } from '../types/audio';
import { useAudioStore } from './useAudioStore';

export type EarCheckStep = 'ready' | 'dipping' | 'asking' | 'passed' | 'failed';

interface EarCheckStore {
    /** Null while no check is open. */
    step: EarCheckStep | null;
    /** The listener heard no dip. It holds until the output or mode changes, or the equalizer restarts. */
    hasFailed: boolean;
    open: () => void;
    dip: () => Promise<void>;
    answer: (wentQuiet: boolean) => void;
    close: () => void;
}

export const useEarCheckStore = create<EarCheckStore>()((set, get) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    useAudioStore.subscribe(({ connection, status, isCompatMode }, before) => {
        const isInterrupted = connection !== before.connection || status !== before.status;
        if (isInterrupted) get().close();
        if (isInterrupted || isCompatMode !== before.isCompatMode) set({ hasFailed: false });
    });
    return {
        step: null,
        hasFailed: false,
        open: () => set({ step: 'ready' }),
        dip: async () => {
            set({ step: 'dipping' });
            clearTimeout(timer);
            timer = setTimeout(() => set({ step: 'asking' }), DIP_MS);
            await useAudioStore.getState().dip();
            // A dip that the service refused says nothing about the phone.
            if (useAudioStore.getState().hasFailed) get().close();
        },
        answer: (wentQuiet) => set({ step: wentQuiet ? 'passed' : 'failed', hasFailed: !wentQuiet }),
        close: () => {
            clearTimeout(timer);
            set({ step: null });
        },
    };
});
