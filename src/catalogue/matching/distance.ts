import { isNumber, splitName } from '../words';
import { alignWords } from './align';
import { DESCRIPTORS, isYear, OTHER_DEVICES, TIERS, unifyGenerations } from './vocabulary';

const NO_MATCH = 1;

/** What a word of the device's name costs when the model's name lacks it. */
const EXTRA = { descriptor: 0.04, before: 0.15, after: 0.3 };

/** What a word of the model's name costs when the device's name lacks it. Devices drop the start, seldom the end. */
const MISSING = { brand: 0.02, variant: 0.01, descriptor: 0.03, series: 0.07, word: 0.2, number: 0.25 };

// "SoundLink Flex" is not a "SoundLink On-Ear": where each name has a word of its own, they are different products.
const RIVAL_FACTOR = 4;

// Without the brand, a few letters may agree by chance ("Audi A3"), so then little else may differ.
const CHANCE_FACTOR = 3;
const LETTERS_TO_COUNT = 3;
const LETTERS_TO_CONVINCE = 7;

const isDescriptor = (word: string): boolean => DESCRIPTORS.has(word) || isYear(word);

// Catalogue names are in Latin letters, so a word in another script is the owner or a translated descriptor.
const isOtherScript = (word: string): boolean => word[0] > 'z';

const extraCost = (device: string[], inDevice: boolean[], isBrand: (word: string) => boolean): number => {
    const firstShared = inDevice.indexOf(true);
    return device.reduce((cost, word, position) => {
        if (inDevice[position]) return cost;
        if (isDescriptor(word) || isOtherScript(word)) return cost + EXTRA.descriptor;
        if (isNumber(word) || OTHER_DEVICES.has(word)) return NO_MATCH;
        if (position > firstShared) return cost + EXTRA.after;
        // Letters in front of a number belong to it, and another maker's name rules the model out. The rest may be an owner.
        const isCode = word.length <= 2 || isNumber(device[position + 1]);
        return isCode || isBrand(word) ? NO_MATCH : cost + EXTRA.before;
    }, 0);
};

const missingCost = (model: string[], inModel: boolean[]): number => {
    const firstShared = inModel.indexOf(true);
    return model.reduce((cost, word, position) => {
        if (inModel[position]) return cost;
        if (isDescriptor(word)) return cost + MISSING.descriptor;
        if (isNumber(word)) return cost + MISSING.number;
        return cost + (position < firstShared ? MISSING.series : MISSING.word);
    }, 0);
};

/** How far a device's name is from a model's: 0 for the same words, and 1 for nothing in common. */
export const nameDistance = (device: string[], modelName: string, isBrand: (word: string) => boolean): number => {
    const parts = splitName(modelName);
    const model = unifyGenerations(parts.model);
    const variant = unifyGenerations(parts.variant);
    const aligned = alignWords(device, [...parts.brand, ...model, ...variant]);
    const variantAt = parts.brand.length + model.length;
    const inModel = aligned.inModel.slice(parts.brand.length, variantAt);
    const inVariant = aligned.inModel.slice(variantAt);
    const hasBrand = !aligned.inModel.slice(0, parts.brand.length).includes(false);

    const shared = model.filter((_, position) => inModel[position]);
    const sharedLetters = [...shared, ...variant.filter((_, position) => inVariant[position])].join('').length;
    const isWhole = shared.length === model.length;
    const isNamed = hasBrand
        ? isWhole || shared.some((word) => !isDescriptor(word) && !TIERS.has(word))
        : sharedLetters >= LETTERS_TO_COUNT &&
          shared.some((word) => !isDescriptor(word) && !TIERS.has(word) && !isNumber(word));
    if (!isNamed) return NO_MATCH;

    const extra = extraCost(device, aligned.inDevice, isBrand);
    const missing = missingCost(model, inModel) * (extra >= EXTRA.after ? RIVAL_FACTOR : 1);
    const doubt = hasBrand || sharedLetters >= LETTERS_TO_CONVINCE ? 1 : CHANCE_FACTOR;
    const rest = (hasBrand ? 0 : MISSING.brand) + (inVariant.includes(false) ? MISSING.variant : 0);
    return Math.min(NO_MATCH, (extra + missing) * doubt + rest);
};
