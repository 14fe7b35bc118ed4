import type { Effect } from '../../../types/sound';
import { effectAfter } from '../effectAfter';
import { PhoneState } from '../PhoneState';
import type { PhoneStateValues } from '../PhoneState';
import type { EffectCommand, TextStorage, WallClock } from '../ports';
import { SimulatedAudioService } from '../SimulatedAudioService';

export const NOON_MS = Date.UTC(2030, 0, 1, 12);

const STILL_MS = 500;

export const memoryStorage = () => {
    const texts = new Map<string, string>();
    const storage = {
        texts,
        isFull: false,
        getItem: (key: string) => texts.get(key) ?? null,
        setItem: (key: string, text: string) => {
            if (storage.isFull) throw new Error('No space left.');
            texts.set(key, text);
        },
        removeItem: (key: string) => void texts.delete(key),
    };
    return storage;
};

/** A simulated phone in UTC whose time moves only with `pass`. A second one on the same storage is a restart. */
export const phoneRig = (
    storage: TextStorage = memoryStorage(),
    startMs = NOON_MS,
    start: Partial<PhoneStateValues> = {},
) => {
    let nowMs = startMs;
    let timers: { dueMs: number; onDue: () => void }[] = [];
    const clock: WallClock = {
        nowMs: () => nowMs,
        utcOffsetMinutes: () => 0,
        after: (delayMs, onDue) => {
            const timer = { dueMs: nowMs + delayMs, onDue };
            timers = [...timers, timer].sort((a, b) => a.dueMs - b.dueMs);
            return () => void (timers = timers.filter((each) => each !== timer));
        },
    };
    const commands: (EffectCommand & { atMs: number })[] = [];
    let effect: Effect | null = null;
    const phoneState = new PhoneState(clock, storage);
    phoneState.set(start);
    const service = new SimulatedAudioService(phoneState, clock, storage, (command) => {
        commands.push({ ...command, atMs: nowMs });
        effect = effectAfter(effect, command);
    });

    const pass = (ms: number) => {
        const endMs = nowMs + ms;
        while (timers.length > 0 && timers[0].dueMs <= endMs) {
            const { dueMs, onDue } = timers.shift()!;
            nowMs = dueMs;
            onDue();
        }
        nowMs = endMs;
    };

    return {
        phoneState,
        service,
        storage,
        commands,
        pass,
        effectNow: (): Effect | null => effect,
        /** What the audio passes through once any ramp has ended. */
        settledEffect: (): Effect | null => {
            do pass(STILL_MS);
            while (nowMs - (commands.at(-1)?.atMs ?? 0) < STILL_MS);
            return effect;
        },
        setPlaying: (isPlaying: boolean) =>
            phoneState.set({ playing: isPlaying ? { session_id: 1, package: 'test', app_label: 'Player' } : null }),
    };
};
