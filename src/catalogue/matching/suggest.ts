import { everyWord, MARK, narrow, type NameIndex } from '../nameIndex';
import { findPhrases } from '../phrases';
import { readDeviceName } from './deviceName';
import { nameDistance } from './distance';

const MAX_DISTANCE = 0.4;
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

const closestModels = (index: NameIndex, names: string[], words: string[]): number[] => {
    const isBrand = (word: string): boolean => startsSomeName(index, word);
    return shortlist(index, names.length, words)
        .map((model) => ({ model, distance: nameDistance(words, names[model], isBrand) }))
        .filter(({ distance }) => distance <= MAX_DISTANCE)
        .sort((a, b) => a.distance - b.distance || a.model - b.model)
        .slice(0, MAX_SUGGESTIONS)
        .map(({ model }) => model);
};

/** The numbers of the models that a Bluetooth or USB device may be, closest first. */
export const suggestModels = (index: NameIndex, names: string[], deviceName: string): number[] => {
    for (const words of readDeviceName(deviceName)) {
        const models = closestModels(index, names, words);
        if (models.length > 0) return models;
    }
    return [];
};
