import { splitMode } from '../catalogue/products';
import type { CorrectionChoice, Headphone, Library } from '../types/library';
import type { Route } from '../types/plan';
import type { SteppedRange } from '../utils/numbers';
import { isoOf } from '../utils/time';
import { isUnclaimed, withLink, withoutPickOf } from './headphones/links';
import type { Connection } from './headphones/links';
import { cutName } from './names';

export const HEADPHONE_NAME_LIMIT = 60;
export const STRENGTH_RANGE: SteppedRange = { min: 0, max: 1, step: 0.01 };
export const TARGET_BASS_RANGE: SteppedRange = { min: -6, max: 6, step: 0.5 };

export const INITIAL_LIBRARY: Library = { headphones: [], dismissed: [], picked: null };

export const withHeadphoneChange = (library: Library, id: string, change: Partial<Headphone>): Library => ({
    ...library,
    headphones: library.headphones.map((headphone) => (headphone.id === id ? { ...headphone, ...change } : headphone)),
});

export interface NewHeadphone extends Pick<Headphone, 'id' | 'label' | 'model'> {
    imported?: Headphone['imported'];
    /** The output that it was picked for. Without one it takes the present output, if that is unclaimed. */
    output?: Route;
}

export const withNewHeadphone = (
    library: Library,
    { id, label, model, imported = null, output }: NewHeadphone,
    present: Connection & { nowMs: number },
): Library => {
    const headphone: Headphone = {
        id,
        label: cutName(label, HEADPHONE_NAME_LIMIT),
        model,
        imported,
        target_bass_db: 0,
        links: [],
        strength: 1,
        auto: true,
        run_trigger: false,
        scene_on_connect: null,
        created_at: isoOf(present.nowMs),
    };
    const grown = { ...library, headphones: [...library.headphones, headphone] };
    return output || isUnclaimed(library, present) ? withLink(grown, id, output ?? present.route, present) : grown;
};

/** What a headphone made from this choice starts with. Its name has no mode, so it fits every version. */
export const fieldsOf = (choice: CorrectionChoice): Pick<Headphone, 'label' | 'model' | 'imported'> => {
    if ('model' in choice) return { label: splitMode(choice.model.name).product, model: choice.model, imported: null };
    if ('imported' in choice) return { label: choice.imported.name, model: null, imported: choice.imported };
    return { label: choice.flatName, model: null, imported: null };
};

const hasOwnName = ({ label, model, imported }: Headphone): boolean => {
    const givenName = (model ?? imported)?.name ?? '';
    return [givenName, splitMode(givenName).product].every((name) => cutName(name, HEADPHONE_NAME_LIMIT) !== label);
};

const corrected = (headphone: Headphone, choice: CorrectionChoice): Headphone => {
    if ('imported' in choice) return { ...headphone, imported: choice.imported };
    const fields = fieldsOf(choice);
    // A name that the app gave would go on naming the old model.
    const label = hasOwnName(headphone) ? headphone.label : cutName(fields.label, HEADPHONE_NAME_LIMIT);
    return { ...headphone, ...fields, label };
};

/** An import lies over the model. A model, or flat, replaces both. */
export const withCorrection = (library: Library, id: string, choice: CorrectionChoice): Library => ({
    ...library,
    headphones: library.headphones.map((headphone) => (headphone.id === id ? corrected(headphone, choice) : headphone)),
});

export const withoutHeadphone = (library: Library, id: string): Library => ({
    ...withoutPickOf(library, id),
    headphones: library.headphones.filter((headphone) => headphone.id !== id),
});

/** Switching it off speaks of the next connection: what is heard now stays. */
export const withAutoSwitch = (
    library: Library,
    id: string,
    auto: boolean,
    heardOnConnection: number | null,
): Library => ({
    ...withHeadphoneChange(library, id, { auto }),
    ...(heardOnConnection !== null && { picked: { headphone_id: id, connection: heardOnConnection } }),
});

export const withRunTrigger = (library: Library, id: string | null): Library => ({
    ...library,
    headphones: library.headphones.map((headphone) => ({ ...headphone, run_trigger: headphone.id === id })),
});
