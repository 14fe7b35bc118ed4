import { isNumber } from '../words';

/** Which words of each side found a partner on the other. */
interface Alignment {
    inDevice: boolean[];
    inModel: boolean[];
    /** The positions of the model's paired words, in the order in which the device has them. */
    order: number[];
    /** How many of the device's words are initials or cut short. */
    shortenedCount: number;
}

/** How many words of each side agree from these positions on, or null if they do not. */
type Rule = (device: string[], deviceAt: number, model: string[], modelAt: number) => [number, number] | null;

const SHORTEST_CUT_WORD = 3;

/** The same letters, however spaced: "air pods" and "airpods". Numbers never join, since 4.50 is not 450. */
const sameLetters: Rule = (device, deviceAt, model, modelAt) => {
    let [deviceText, modelText] = [device[deviceAt], model[modelAt]];
    let [deviceCount, modelCount] = [1, 1];
    while (deviceText !== modelText) {
        if (isNumber(deviceText)) return null;
        if (modelText.startsWith(deviceText) && deviceAt + deviceCount < device.length) {
            deviceText += device[deviceAt + deviceCount++];
        } else if (deviceText.startsWith(modelText) && modelAt + modelCount < model.length) {
            modelText += model[modelAt + modelCount++];
        } else return null;
    }
    return [deviceCount, modelCount];
};

/** "QC" for Quiet Comfort and "NC" for Noise Cancelling. One initial counts only before the same number: "T510". */
const initials: Rule = (device, deviceAt, model, modelAt) => {
    const letters = device[deviceAt];
    if (isNumber(letters)) return null;
    for (let position = 0; position < letters.length; position++) {
        if (model[modelAt + position]?.[0] !== letters[position]) return null;
    }
    const next = device[deviceAt + 1];
    const isBeforeSameNumber = next !== undefined && isNumber(next) && next === model[modelAt + 1];
    return letters.length > 1 || (isBeforeSameNumber && next.length > 2) ? [1, letters.length] : null;
};

/** Devices cut long names short, so the last word may be unfinished. */
const cutShort: Rule = (device, deviceAt, model, modelAt) => {
    const word = device[deviceAt];
    const isLast = deviceAt > 1 && deviceAt === device.length - 1;
    return isLast && !isNumber(word) && word.length >= SHORTEST_CUT_WORD && model[modelAt].startsWith(word)
        ? [1, 1]
        : null;
};

/** Pairs words in any order, each at most once, and by a looser rule only where a stricter one left them over. */
export const alignWords = (device: string[], model: string[]): Alignment => {
    const inDevice = device.map(() => false);
    const inModel = model.map(() => false);
    const partners: number[] = [];
    let shortenedCount = 0;
    for (const rule of [sameLetters, initials, cutShort]) {
        for (let deviceAt = 0; deviceAt < device.length; deviceAt++) {
            for (let modelAt = 0; modelAt < model.length && !inDevice[deviceAt]; modelAt++) {
                if (inModel[modelAt] || device[deviceAt][0] !== model[modelAt][0]) continue;
                const counts = rule(device, deviceAt, model, modelAt);
                if (!counts) continue;
                inDevice.fill(true, deviceAt, deviceAt + counts[0]);
                inModel.fill(true, modelAt, modelAt + counts[1]);
                partners[deviceAt] = modelAt;
                if (rule !== sameLetters) shortenedCount++;
            }
        }
    }
    return { inDevice, inModel, order: partners.filter(Number.isInteger), shortenedCount };
};
