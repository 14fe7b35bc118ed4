export interface Palette {
    page: string;
    /** Where the page's gradient ends. */
    pageEnd: string;
    accent: string;
    softAccent: string;
    onAccent: string;
    text: string;
    mutedText: string;
    card: string;
    outline: string;
    /** Empty tracks and field borders, at 3:1 or more against a card. */
    track: string;
    tint: string;
    tintOutline: string;
    wash: string;
    clear: string;
    barCover: string;
    danger: string;
    targetCurve: string;
    deliveredCurve: string;
}

export const DARK_PALETTE: Palette = {
    page: '#000000',
    pageEnd: '#000000',
    accent: '#ffffff',
    softAccent: '#a3a3a3',
    onAccent: '#000000',
    text: '#ffffff',
    mutedText: '#a3a3a3',
    card: '#121212',
    outline: '#262626',
    track: '#6b6b6b',
    tint: '#ffffff17',
    tintOutline: '#ffffff40',
    wash: '#ffffff1f',
    clear: '#ffffff00',
    barCover: '#000000e0',
    danger: '#f87171',
    targetCurve: '#00b4d8',
    deliveredCurve: '#d4ed31',
};

export const LIGHT_PALETTE: Palette = {
    page: '#ffffff',
    pageEnd: '#f9fafb',
    accent: '#000000',
    softAccent: '#4b5563',
    onAccent: '#ffffff',
    text: '#000000',
    mutedText: '#4b5563',
    card: '#f3f4f6',
    outline: '#e5e7eb',
    track: '#7c8492',
    tint: '#00000010',
    tintOutline: '#00000040',
    wash: '#00000012',
    clear: '#00000000',
    barCover: '#ffffffe0',
    danger: '#b91c1c',
    targetCurve: '#0077b6',
    deliveredCurve: '#b45309',
};

export const SCRIM = '#000000d9';
export const RIPPLE = '#80808050';
export const DANGER_FILL = '#dc2626';
export const ON_COLOR = '#ffffff';

export type Gradient = readonly [string, string];

export const GRADIENTS = {
    navy: ['#0f172a', '#1e40af'],
    indigo: ['#312e81', '#4338ca'],
    purple: ['#581c87', '#7e22ce'],
    green: ['#064e3b', '#065f46'],
    rust: ['#7c2d12', '#9a3412'],
} as const satisfies Record<string, Gradient>;
