import { foldText, runTogether } from './words';

// Brackets that name another product: Nothing's "(2)", "(a)" and "(stick)", or a generation.
const PRODUCT_BRACKET = /^\((?:\d|a|stick|v[2-9]|\d\w\w gen(?:eration)?|gen \d[^)]*)\)/i;

// A year mostly dates a sample or a quiet revision. These makers sold a new design under the old name.
const REDESIGN = /^(?:Google|Razer) [^(]*\(20\d\d\)$/;

// A bracket with more of the name behind it explains the brand: "AAW (Advanced AcousticWerkes) ASH".
const BRAND_BRACKET = /^\([^)]*\)\s*[^\s()]/;

/** "Sony WH-1000XM4 (ANC off)" is the product "Sony WH-1000XM4" in the mode "ANC off". A plain name has an empty mode. */
export const splitMode = (name: string): { product: string; mode: string } => {
    for (let at = name.indexOf('('); at > 0; at = name.indexOf('(', at + 1)) {
        const rest = name.slice(at);
        const throughBracket = name.slice(0, name.indexOf(')', at) + 1);
        if (PRODUCT_BRACKET.test(rest) || BRAND_BRACKET.test(rest) || REDESIGN.test(throughBracket)) continue;
        return { product: name.slice(0, at).trim(), mode: rest.replace(/\)\s*\(/g, ', ').replace(/[()]/g, '') };
    }
    return { product: name, mode: '' };
};

/** The same for every version and spelling of one product. A decimal point counts: the HD 4.50 is no HD 450. */
export const productKey = (name: string): string =>
    runTogether(foldText(splitMode(name).product).replace(/(\d)\.(?=\d)/g, '$1 point '));
