import { productKey } from '../../catalogue/products';
import type { FoundModels } from '../../types/catalogue';
import type { Headphone, Usage } from '../../types/library';
import type { Route } from '../../types/plan';
import { byLatestUse } from './slots';

const isOfProduct = ({ model }: Headphone, modelName: string): boolean =>
    model !== null && productKey(model.name) === productKey(modelName);

/** The user's headphone of this product, whichever version it has. */
export const ownedHeadphone = (headphones: Headphone[], usage: Usage, modelName: string): Headphone | undefined =>
    byLatestUse(headphones, usage).find((headphone) => isOfProduct(headphone, modelName));

/** Orders the user's headphones for an output whose name found these models. */
export const likeliestFirst = (
    headphones: Headphone[],
    usage: Usage,
    route: Route,
    { models, isMatch }: FoundModels,
): Headphone[] => {
    const clues: ((headphone: Headphone) => boolean)[] = [
        ({ label, links }) => route.name !== null && [label, ...links.map(({ name }) => name)].includes(route.name),
        (headphone) => isMatch && models.some(({ name }) => isOfProduct(headphone, name)),
        ({ links }) => links.length === 0,
        ({ links }) => links.some(({ kind }) => (kind === 'bluetooth') === (route.kind === 'bluetooth')),
    ];
    const byUse = byLatestUse(headphones, usage);
    return [...new Set([...clues.flatMap((clue) => byUse.filter(clue)), ...byUse])];
};
