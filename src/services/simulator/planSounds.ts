import { soundAt } from '../../dsp/effect/soundAt';
import { UNCORRECTED } from '../../types/plan';
import type { Choice, Plan } from '../../types/plan';
import type { Sound } from '../../types/sound';

/** The new plan, in which each owner that is not ready keeps its own last tables. Unlisted owners are dropped. */
export const mergePlan = (held: Plan | null, next: Plan): Plan => {
    const owners = [UNCORRECTED, ...next.eras.flatMap(({ outputs }) => outputs.map(({ headphoneId }) => headphoneId))];
    const sounds: Plan['sounds'] = {};
    for (const owner of owners) {
        const tables = next.sounds[owner] ?? held?.sounds[owner];
        if (tables) sounds[owner] = tables;
    }
    return { ...next, sounds };
};

/** Null means bypass, which is also what an owner with no tables yet gets. */
export const chosenSound = ({ sounds }: Pick<Plan, 'sounds'>, choice: Choice): Sound | null => {
    const tables = choice.owner === null ? undefined : sounds[choice.owner];
    return tables ? soundAt(tables[Math.min(choice.toneIndex, tables.length - 1)], choice) : null;
};
