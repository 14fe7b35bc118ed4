// Sorts the compiler's errors in classes whose Android and Expo types are missing.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import platformNames from './platformNames.json';

/** By file: the members of missing types that it uses, and in capitals the other errors that those types cause. */
const EXPECTED: Record<string, string | undefined> = platformNames;

const PLATFORM_IMPORT = /^import (?:androidx?\.|expo\.modules\.kotlin\.|expo\.modules\.systemaudio\.R$)/;
const ERROR = /^(.+\.kt):(\d+):\d+: error: \[(\w+)\] (.*)/;
const NAMING_ERRORS = ['UNRESOLVED_REFERENCE', 'NOTHING_TO_OVERRIDE'];

const isFromMissingType = (error: string): boolean => {
    const [, path, line, kind, message] = ERROR.exec(error) ?? [];
    if (!path) return false;
    const lines = readFileSync(path, 'utf8').split(/\r?\n/);
    if (kind === 'UNRESOLVED_IMPORT') return PLATFORM_IMPORT.test(lines[Number(line) - 1]);
    const name = NAMING_ERRORS.includes(kind) ? message.split("'")[1] : kind;
    const isImported = lines.some((text) => PLATFORM_IMPORT.test(text) && text.endsWith(`.${name}`));
    return isImported || message.includes('ERROR CLASS') || (EXPECTED[basename(path)] ?? '').split(' ').includes(name);
};

/** The output must name each error's kind and give whole paths. */
export const ownErrors = (compilerOutput: string): string[] =>
    compilerOutput.split(/\r?\n/).filter((line) => /(^|: )error: /.test(line) && !isFromMissingType(line));
