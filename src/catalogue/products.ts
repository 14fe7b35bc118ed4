import { splitWords } from './words';

// Brackets that name another product: Nothing's "(2)", "(a)" and "(stick)", or a generation.
const PRODUCT_BRACKET = /^\((?:\d|a|stick|\d\w\w gen(?:eration)?|gen \d[^)]*)\)/i;

// A bracket with more of the name behind it explains the brand: "AAW (Advanced AcousticWerkes) ASH".
const BRAND_BRACKET = /^\([^)]*\)\s*[^\s()]/;

/** "Sony WH-1000XM4 (ANC off)" is the product "Sony WH-1000XM4" in the mode "ANC off". A plain name has an empty mode. */
export const splitMode = (name: string): { product: string; mode: string } => {
    for (let at = name.indexOf('('); at > 0; at = name.indexOf('(', at + 1)) {
        const rest = name.slice(at);
        if (PRODUCT_BRACKET.test(rest) || BRAND_BRACKET.test(rest)) continue;
        return { product: name.slice(0, at).trim(), mode: rest.replace(/\)\s*\(/g, ', ').replace(/[()]/g, '') };
    }
    return { product: name, mode: '' };
};

/** The same for every version and spelling of one product. A decimal point counts: the HD 4.50 is no HD 450. */
export const productKey = (name: string): string =>
    splitWords(splitMode(name).product.replace(/(\d)\.(?=\d)/g, '$1 point ')).join('');
