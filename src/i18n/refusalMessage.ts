import { IMPORT_LIMITS } from '../types/correction';
import type { ImportRefusal } from '../types/correction';
import { i18n } from './i18n';

export const refusalMessage = ({ cause, line, found }: ImportRefusal): string =>
    i18n.t(`import.refusals.${cause}`, { line, found, limits: IMPORT_LIMITS });
