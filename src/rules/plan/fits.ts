import murmurHash from 'imurmurhash';

import { buildSoundTable, FIT_REVISION, variantsOf } from '../../dsp/fit/soundTable';
import type { EngineTarget, SoundTable } from '../../types/sound';
import type { PlanOutline, Recipe } from './planOutline';

/** What one owner's tables are made from. */
export interface FitOrder {
    owner: string;
    recipes: Recipe[];
    target: EngineTarget;
    /** Equal keys give equal tables. It is short, because the service reports the keys that it holds. */
    key: string;
}

export interface Fit extends FitOrder {
    tables: SoundTable[];
}

export const fitOrderOf = (owner: string, byOwner: PlanOutline['recipes'], target: EngineTarget): FitOrder => {
    const recipes = byOwner.get(owner) ?? [];
    const hash = murmurHash(JSON.stringify([FIT_REVISION, recipes, target])).result();
    return { owner, recipes, target, key: hash.toString(36) };
};

export const fitOf = (order: FitOrder): Fit => ({
    ...order,
    tables: order.recipes.map(({ soundSettings, scenes }) =>
        buildSoundTable(soundSettings, order.target, variantsOf(soundSettings, scenes)),
    ),
});
