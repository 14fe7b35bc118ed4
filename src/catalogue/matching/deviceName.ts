// Longer than any model's name with an owner and a serial around it.
const MAX_NAME_LENGTH = 80;

// Parts that are never the model, in the order in which they are taken off.
const NOISE = [
    // A hardware address.
    /(?:[0-9a-f]{2}:)+[0-9a-f]{2}\b/gi,
    // A serial in brackets, unless it is a year.
    /[([](?!20[1-3]\d[)\]])[0-9a-f]{4,}[)\]]/gi,
    // The link: "LE_", "LE-", "USB-Audio - ".
    /^(?:(?:le|ble|bt|usb[- ]audio)[-_: ]+)+/i,
    // An owner in front: "Mary Ann's ", "James' ".
    /^.*(?:['’`´]s|s['’])\s+(?=[^\s(-])/i,
    // The same in Korean, Japanese and Chinese, where the owner may be written in any script.
    /^.*[의の的]\s*(?=[a-z])/i,
    // An owner behind: "(Mary's)", " de Marie", " von Jan".
    /\S+['’`´]s\b/i,
    /\s(?:de|del|di|da|do|von|van|od|af|för)\s.*$/i,
    // A possessive ending on the model, as in Turkish: "Pro'su".
    /['’][a-zıü]{1,2}$/,
    // A firmware version.
    /\sv?\d+(?:\.\d+){2,}/i,
    // A profile that some systems append.
    /\s(?:hands-?free|avrcp|a2dp)\b.*$/i,
    // The link or the side behind, a copy's number, and Apple's note.
    /(?:[-_ ](?:le|ble)|[-_ ][([][lr][)\]]|#\d+|\s[-–—]\sfind my)$/i,
];

// Endings that may be a serial, a note or a copy's number, but may as well be the model: "WF-C500", "Evolve2 65".
const DOUBTFUL_ENDING = /(?:\s[-–—/|]\s.*|[-_ ](?:(?=[a-f]*\d)[0-9a-f]{4,}|0\w+|[lr]|\(?bt\)?))$/i;

// A short number or a bracket is set aside only behind another number. In "AirPods Pro 3" it is a generation.
const ENDING_AFTER_NUMBER = /(\d\D*?)(?:[- ]+\d+|[([].*)$/;
const GENERATION_ENDING = /(?:gen|mk|mark|series)[^a-z]*$|generation/i;

// Some makers put the model's code in brackets after its trade name.
const BRACKETED_CODE = /\(([a-z]+-[a-z]*\d[^)]*)\)/i;

/** A device's name without its link prefix, owner, address and serial: what a person would type to find it. */
export const cleanDeviceName = (deviceName: string): string =>
    NOISE.reduce((name, noise) => name.replace(noise, ' ').trim(), deviceName.slice(0, MAX_NAME_LENGTH)).replace(
        /[_\s]+/g,
        ' ',
    );

/** The ways to read a device's name as a model's: the whole of it first, then the likely parts. */
export const readDeviceName = (deviceName: string): string[] => {
    const whole = cleanDeviceName(deviceName);
    const code = BRACKETED_CODE.exec(whole)?.[1] ?? whole;
    const unnumbered = GENERATION_ENDING.test(whole) ? whole : whole.replace(ENDING_AFTER_NUMBER, '$1');
    return [...new Set([whole, whole.replace(DOUBTFUL_ENDING, ''), unnumbered, code])];
};
