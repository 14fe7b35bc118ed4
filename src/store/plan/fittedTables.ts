import { buildSoundTable, variantsOf } from '../../dsp/fit/soundTable';
import type { Recipe } from '../../rules/plan/planOutline';
import type { EngineTarget, SoundTable } from '../../types/sound';

// The sound now playing, its sequels after each unlock, and a headphone being looked at.
const RECENT_LIMIT = 8;
const recent = new Map<string, SoundTable>();

export const fitKey = (recipes: Recipe | Recipe[], target: EngineTarget): string => JSON.stringify([recipes, target]);

export const fitTable = ({ soundSettings, scenes }: Recipe, target: EngineTarget): SoundTable =>
    buildSoundTable(soundSettings, target, variantsOf(soundSettings, scenes));

/** The screens and the service share this fit, so the readouts describe the very sound that plays. */
export const recentTable = (recipe: Recipe, target: EngineTarget): SoundTable => {
    const key = fitKey(recipe, target);
    const table = recent.get(key) ?? fitTable(recipe, target);
    recent.delete(key);
    recent.set(key, table);
    if (recent.size > RECENT_LIMIT) recent.delete([...recent.keys()][0]);
    return table;
};
