import { loudnessVolumesDb } from '../../dsp/curves/loudness';
import { UNCORRECTED } from '../../types/plan';
import type { PlanPeriod, PlanRules, PlanWording } from '../../types/plan';
import type { UserData } from '../../types/userData';
import type { SceneId, SoundSettings } from '../../types/sound';
import { accessAt, grantEnds } from '../access';
import { allowedScenes, sceneRulesOf } from '../scenes';
import { planOutputsOf, silentKeysOf } from './planOutputs';
import { soundSettingsOf } from './soundSettings';

/** One table to fit. */
export interface Recipe {
    soundSettings: SoundSettings;
    scenes: SceneId[];
}

/** A plan before anything is fitted: its rules, and for each owner a recipe per tone index. */
export interface PlanOutline {
    rules: PlanRules;
    recipes: Map<string, Recipe[]>;
}

export const outlinePlan = (data: UserData, nowMs: number, wording: PlanWording): PlanOutline => {
    const { library, eq, grants, settings } = data;
    const ends = grantEnds(grants, nowMs);
    const headphones = new Map(library.headphones.map((headphone) => [headphone.id, headphone]));
    const recipes = new Map<string, Recipe[]>();
    let toneIndex = -1;
    let lastSettingsKey = '';

    const eras = [nowMs, ...ends.map(({ untilMs }) => untilMs)].map((startMs, index): PlanPeriod => {
        const access = accessAt(grants, startMs);
        const period = { ...planOutputsOf(data, access, wording), ...sceneRulesOf(data.scenes, access) };
        // Access only shrinks from period to period, so a table serves until the settings change.
        const settingsKey = JSON.stringify(soundSettingsOf(null, eq, access));
        if (settingsKey !== lastSettingsKey) {
            lastSettingsKey = settingsKey;
            toneIndex += 1;
            const scenes = allowedScenes(access);
            for (const owner of new Set([UNCORRECTED, ...period.outputs.map(({ headphoneId }) => headphoneId)])) {
                const soundSettings = soundSettingsOf(headphones.get(owner) ?? null, eq, access);
                recipes.set(owner, [...(recipes.get(owner) ?? []), { soundSettings, scenes }]);
            }
        }
        return { ...period, ...(ends[index] ?? { untilMs: null }), toneIndex };
    });

    const rules: PlanRules = {
        eras,
        silentKeys: silentKeysOf(library),
        hasSpeakerEq: settings.speaker_eq,
        loudnessVolumesDb: loudnessVolumesDb(eq.reference_volume_db),
        strings: wording.strings,
    };
    return { rules, recipes };
};
