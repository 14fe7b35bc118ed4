import { soundAt } from '../../../dsp/effect/soundAt';
import { buildSoundTable } from '../../../dsp/fit/soundTable';
import { CORRECTIONS, EVERYDAY, soundSettingsOf } from '../../../dsp/testing/soundSettings';
import { PLAN_VERSION, UNCORRECTED, type PlanPeriod, type Plan, type PlanOutput } from '../../../types/plan';
import type { EngineId, SoundSettings } from '../../../types/sound';

export const tableOf = (soundSettings: Partial<SoundSettings>, engine: EngineId = 'basic') =>
    buildSoundTable(soundSettingsOf(soundSettings), { engine, sampleRate: 48000 }, [EVERYDAY]);

export const FLAT = tableOf({});
export const CORRECTED = tableOf({ filters: CORRECTIONS.hd600 });
export const HALF_CORRECTED = tableOf({ filters: CORRECTIONS.hd600, strength: 0.5 });

export const soundIn = (table: typeof FLAT) => soundAt(table, EVERYDAY);

const WIRED: PlanOutput = {
    headphoneId: 'hd600',
    key: 'wired',
    deviceName: null,
    label: 'HD 600',
    appliedMessage: 'Applied HD 600',
    isAuto: true,
    scene: null,
};

export const periodOf = (changes: Partial<PlanPeriod> = {}): PlanPeriod => ({
    untilMs: null,
    toneIndex: 0,
    outputs: [WIRED],
    night: null,
    ownScene: 'everyday',
    hold: null,
    pick: null,
    ...changes,
});

/** An HD 600 on the headphone jack. */
export const planOf = (changes: Partial<Plan> = {}): Plan => ({
    version: PLAN_VERSION,
    eras: [periodOf()],
    silentKeys: [],
    hasSpeakerEq: false,
    loudnessVolumesDb: [],
    sounds: { [UNCORRECTED]: [FLAT], hd600: [CORRECTED] },
    strings: {
        scenes: { everyday: 'Everyday', commute: 'Commute', run: 'Run', night: 'Night' },
        unknownOutput: 'Unknown output',
        speaker: 'Speaker',
        notificationTitle: 'Equalizer on',
        discreetText: null,
        offAction: 'Off',
        askTitle: 'Which headphones?',
        askText: 'Tap to choose',
        statusChannel: 'Status',
        askChannel: 'Questions',
        tileOn: 'On',
        tileOff: 'Off',
        unknownApp: 'Unknown app',
    },
    ...changes,
});
