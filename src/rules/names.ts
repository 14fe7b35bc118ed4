export type NameProblem = 'empty' | 'tooLong' | 'taken';

export const tidyName = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Length is counted in code points, so that an emoji is not two characters. */
export const nameProblem = (text: string, limit: number, takenNames: string[] = []): NameProblem | null => {
    const name = tidyName(text);
    // Zero-width characters alone would make a name that shows as nothing.
    if (/^[\s\u200b-\u200f\u2060]*$/.test(name)) return 'empty';
    if ([...name].length > limit) return 'tooLong';
    return takenNames.some((taken) => taken.toLowerCase() === name.toLowerCase()) ? 'taken' : null;
};

export const cutName = (text: string, limit: number): string => [...tidyName(text)].slice(0, limit).join('').trim();
