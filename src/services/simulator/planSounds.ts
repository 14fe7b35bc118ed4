import { soundAt } from '../../dsp/effect/soundAt';
import { UNCORRECTED } from '../../types/plan';
import type { Choice, Plan } from '../../types/plan';
import type { Sound } from '../../types/sound';

/** The new plan, in which each owner that is not ready keeps its own last tables. Unlisted owners are dropped. */
export const mergePlan = (held: Plan | null, next: Plan): Plan => {
    const owners = [UNCORRECTED, ...next.eras.flatMap(({ outputs }) => outputs.map(({ headphoneId }) => headphoneId))];
    const sounds: Plan['sounds'] = {};
    const fitKeys: Record<string, string> = {};
    for (const owner of owners) {
        const source = [next, held].find((plan) => plan?.sounds[owner]);
        if (source) sounds[owner] = source.sounds[owner];
        if (source?.fitKeys?.[owner] !== undefined) fitKeys[owner] = source.fitKeys[owner];
    }
    return { ...next, sounds, fitKeys };
};

/** The keys of the tables that are both in force and saved. */
export const savedFitKeys = (held: Plan | null, saved: Plan | null): Record<string, string> =>
    Object.fromEntries(Object.entries(held?.fitKeys ?? {}).filter(([owner, key]) => saved?.fitKeys?.[owner] === key));

/** Null means bypass, which is also what an owner with no tables yet gets. */
export const chosenSound = ({ sounds }: Pick<Plan, 'sounds'>, choice: Choice): Sound | null => {
    const tables = choice.owner === null ? undefined : sounds[choice.owner];
    return tables ? soundAt(tables[Math.min(choice.toneIndex, tables.length - 1)], choice) : null;
};
