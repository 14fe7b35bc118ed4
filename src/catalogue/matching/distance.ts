import { isDescriptor, isTelling, OTHER_DEVICES, TIERS, unifyWords } from '../vocabulary';
import { isNumber, splitName } from '../words';
import { alignWords } from './align';

const NO_MATCH = 1;

/** What a word of the device's name costs when the model's name lacks it. */
const EXTRA = { descriptor: 0.04, before: 0.15, after: 0.3 };

/** What a word of the model's name costs when the device's name lacks it. Devices drop the start, seldom the end. */
const MISSING = { brand: 0.02, variant: 0.01, descriptor: 0.03, series: 0.07, word: 0.15, tier: 0.2, number: 0.25 };

// "Buds2 Pro" is nearer to "Galaxy Buds2 Pro" than to "Buds Pro 2". The brand may stand anywhere.
const OUT_OF_ORDER = 0.1;
const SHORTENED_WORD = 0.02;

// "SoundLink Flex" is not a "SoundLink On-Ear": where each name has a word of its own, they are different products.
const RIVAL_FACTOR = 4;

// Without the brand, one word or a few letters may agree by chance ("Audi A3"), so then little else may differ.
const CHANCE_FACTOR = 3;
const LETTERS_TO_COUNT = 3;
const LETTERS_TO_CONVINCE = 7;

const isModelNumber = (word: string): boolean => isNumber(word) && word.length > 1;

const isRising = (values: number[]): boolean => values.every((value, at) => at === 0 || value > values[at - 1]);

const extraCost = (device: string[], inDevice: boolean[], isBrand: (word: string) => boolean): number => {
    const firstShared = inDevice.indexOf(true);
    return device.reduce((cost, word, position) => {
        if (inDevice[position] || isDescriptor(word)) return cost;
        if (isNumber(word) || OTHER_DEVICES.has(word)) return NO_MATCH;
        if (position > firstShared) return cost + EXTRA.after;
        // A word in front may be the owner, unless it is the start of a code or another maker's name.
        const isCode = word.length <= 2 || isNumber(device[position + 1]);
        return isCode || isBrand(word) ? NO_MATCH : cost + EXTRA.before;
    }, 0);
};

const missingCost = (model: string[], inModel: boolean[], hasBrand: boolean, isRival: boolean): number => {
    const firstShared = inModel.indexOf(true);
    // A device that drops its brand often drops its series with it, as "Buds Pro" does "Samsung Galaxy".
    const seriesCost = hasBrand || isRival ? MISSING.series : 0;
    return model.reduce((cost, word, position) => {
        if (inModel[position]) return cost;
        if (isDescriptor(word)) return cost + MISSING.descriptor;
        if (isNumber(word)) return cost + MISSING.number;
        // A generation means nothing without the word that it counts: "Soundcore 2" is no "Soundcore Life 2".
        const next = model[position + 1];
        if (inModel[position + 1] && isNumber(next) && !isModelNumber(next)) return NO_MATCH;
        if (TIERS.has(word)) return cost + MISSING.tier;
        return cost + (position < firstShared ? seriesCost : MISSING.word);
    }, 0);
};

/** How far a device's name is from a model's: 0 for the same words, and 1 for a different product. */
export const nameDistance = (device: string[], modelName: string, isBrand: (word: string) => boolean): number => {
    const parts = splitName(modelName);
    const [model, variant] = [unifyWords(parts.model), unifyWords(parts.variant)];
    const aligned = alignWords(device, [...parts.brand, ...model, ...variant]);
    const variantAt = parts.brand.length + model.length;
    const hasBrand = !aligned.inModel.slice(0, parts.brand.length).includes(false);
    const inModel = aligned.inModel.slice(parts.brand.length, variantAt);
    const inVariant = aligned.inModel.slice(variantAt);

    const sharedModel = model.filter((_, position) => inModel[position]);
    const shared = [...sharedModel, ...variant.filter((_, position) => inVariant[position])];
    const sharedLetters = shared.join('').length;
    const isWholeModel = sharedModel.length === model.length;
    const isNamed = hasBrand
        ? isWholeModel || sharedModel.some(isTelling)
        : sharedLetters >= LETTERS_TO_COUNT &&
          (sharedModel.some((word) => isTelling(word) && !isNumber(word)) ||
              (isWholeModel && variant.length > 0 && !inVariant.includes(false) && !variant.every(isDescriptor)));
    if (!isNamed) return NO_MATCH;

    const doubt = hasBrand || (shared.length > 1 && sharedLetters >= LETTERS_TO_CONVINCE) ? 1 : CHANCE_FACTOR;
    const extra = extraCost(device, aligned.inDevice, isBrand);
    const isRival = extra >= EXTRA.after;
    const missing = missingCost(model, inModel, hasBrand, isRival);
    const extraDescriptors = device.filter((word, position) => !aligned.inDevice[position] && isDescriptor(word));
    const costs = [
        extra * doubt,
        missing * (isRival ? RIVAL_FACTOR : 1) * (sharedModel.some(isModelNumber) ? 1 : doubt),
        extraDescriptors.length * EXTRA.descriptor,
        hasBrand ? 0 : MISSING.brand,
        inVariant.includes(false) ? MISSING.variant : 0,
        isRising(aligned.order.filter((position) => position >= parts.brand.length)) ? 0 : OUT_OF_ORDER,
        aligned.shortenedCount * SHORTENED_WORD,
    ];
    return Math.min(
        NO_MATCH,
        costs.reduce((sum, cost) => sum + cost),
    );
};
