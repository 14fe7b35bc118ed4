import type { Access } from '../../types/grants';
import type { Headphone, Usage } from '../../types/library';

const FREE_HEADPHONE_LIMIT = 2;
/** Android cannot read back a stored value of over 2 MB. This many stay under it with the largest imports. */
export const HEADPHONE_LIMIT = 100;

export const INITIAL_USAGE: Usage = { heard_ids: [] };

/** Why no headphone can be added, or null when one can. */
export const addRefusal = (headphones: Headphone[], access: Access): 'full' | 'needsPro' | null => {
    if (headphones.length >= HEADPHONE_LIMIT) return 'full';
    return access.headphones || headphones.length < FREE_HEADPHONE_LIMIT ? null : 'needsPro';
};

export const withHeard = ({ heard_ids }: Usage, id: string): Usage => ({ heard_ids: [...new Set([id, ...heard_ids])] });

/** Those never heard come last, the newest first. */
export const byLatestUse = (headphones: Headphone[], { heard_ids }: Usage): Headphone[] => {
    const heard = heard_ids.flatMap((heardId) => headphones.find(({ id }) => id === heardId) ?? []);
    return [...new Set([...heard, ...[...headphones].reverse()])];
};

/** Without Pro, the most recently used stay unlocked. */
export const unlockedHeadphones = (headphones: Headphone[], usage: Usage, access: Access): Headphone[] => {
    if (access.headphones) return headphones;
    const recent = byLatestUse(headphones, usage).slice(0, FREE_HEADPHONE_LIMIT);
    return headphones.filter((headphone) => recent.includes(headphone));
};
