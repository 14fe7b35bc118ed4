import { importedDb } from '../combineParts';
import { readCorrection } from '../readCorrection';

export const PEAK = 'Filter 1: ON PK Fc 1000 Hz Gain 4 dB Q 1';

export const accepted = (...lines: string[]) => {
    const reading = readCorrection(lines.join('\n'));
    if ('refusal' in reading) throw new Error(`Refused: ${JSON.stringify(reading.refusal)}`);
    return reading;
};

export const gainsAt = (text: string, ...frequenciesHz: number[]) =>
    Array.from(importedDb(accepted(text).correction, frequenciesHz));

export const graphicEqOf = (frequenciesHz: number[], dbAt: (hz: number, index: number) => number) =>
    `GraphicEQ: ${frequenciesHz.map((hz, index) => `${hz.toFixed(2)} ${dbAt(hz, index).toFixed(2)}`).join('; ')}`;
