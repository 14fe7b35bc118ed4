import { everyWord, MARK, narrow, type NameIndex } from '../nameIndex';
import { findPhrases } from '../phrases';
import { isTelling } from '../vocabulary';
import { readDeviceName } from './deviceName';
import { nameDistance } from './distance';

const MAX_DISTANCE = 0.4;
// What is left of a name after part of it is set aside must fit a model almost exactly.
const MAX_DISTANCE_OF_PART = 0.12;
const MAX_SUGGESTIONS = 5;
const SHORTLIST_LENGTH = 32;

/** The models that share the rarest words and pairs of words with the device. Only these are compared in full. */
const shortlist = (index: NameIndex, modelCount: number, words: string[]): number[] => {
    const { marks, starts, models } = index;
    const weights = new Uint16Array(modelCount);
    const lastCounted = new Uint16Array(modelCount);
    const found: number[] = [];
    words
        .flatMap((_, position) => findPhrases(index, words.slice(position, position + 2), 0, 0))
        .forEach(({ hits: { first, end, length } }, phrase) => {
            const rarity = Math.ceil(Math.log2((2 * starts.length) / (end - first)));
            for (let entry = first; entry < end; entry++) {
                const model = models[entry];
                if (marks[starts[entry] + length] === MARK.insideWord || lastCounted[model] > phrase) continue;
                if (weights[model] === 0) found.push(model);
                weights[model] += rarity;
                lastCounted[model] = phrase + 1;
            }
        });
    const byWeight: number[][] = [];
    for (const model of found) (byWeight[weights[model]] ??= []).push(model);
    return byWeight
        .reverse()
        .reduce((list, tied) => (list.length < SHORTLIST_LENGTH ? list.concat(tied.sort((a, b) => a - b)) : list), [])
        .slice(0, SHORTLIST_LENGTH);
};

const startsSomeName = (index: NameIndex, word: string): boolean => {
    const hits = narrow(index, everyWord(index), word);
    return (hits ? index.starts.slice(hits.first, hits.end) : []).some(
        (start) => index.marks[start] === MARK.nameStart && index.marks[start + word.length] !== MARK.insideWord,
    );
};

const closestModels = (index: NameIndex, names: string[], words: string[], maxDistance: number): number[] => {
    if (!words.some(isTelling)) return [];
    const isBrand = (word: string): boolean => startsSomeName(index, word);
    return shortlist(index, names.length, words)
        .map((model) => ({ model, distance: nameDistance(words, names[model], isBrand) }))
        .filter(({ distance }) => distance <= maxDistance)
        .sort((a, b) => a.distance - b.distance || a.model - b.model)
        .slice(0, MAX_SUGGESTIONS)
        .map(({ model }) => model);
};

/** The numbers of the models that a Bluetooth or USB device may be, closest first. */
export const suggestModels = (index: NameIndex, names: string[], deviceName: string): number[] => {
    for (const [position, words] of readDeviceName(deviceName).entries()) {
        const models = closestModels(index, names, words, position === 0 ? MAX_DISTANCE : MAX_DISTANCE_OF_PART);
        if (models.length > 0) return models;
    }
    return [];
};
