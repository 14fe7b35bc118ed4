const MINUS = '−';

/** One decimal with its sign; what rounds to zero has none. */
export const formatSigned = (value: number): string => {
    const size = Math.abs(value).toFixed(1);
    if (Number(size) === 0) return size;
    return `${value < 0 ? MINUS : '+'}${size}`;
};

export const formatGain = (db: number): string => `${formatSigned(db)} dB`;

export const formatAmount = (db: number): string => `${Math.abs(db).toFixed(1)} dB`;

export const formatPeak = (db: number): string => `${formatSigned(db)} dBFS`;

export const formatWhole = (value: number): string => formatSigned(Math.round(value)).slice(0, -2);

export const formatShare = (share: number): string => `${Math.round(Math.abs(share) * 100)}%`;

/** "62", "1k", "3.2k". */
export const formatShortHz = (hz: number): string =>
    Math.round(hz) < 1000 ? `${Math.round(hz)}` : `${Number((hz / 1000).toFixed(1))}k`;

export const formatHz = (hz: number): string => `${formatShortHz(hz)} Hz`.replace('k Hz', ' kHz');

export const formatClock = (ms: number): string =>
    new Date(ms).toLocaleTimeString([], { hour: '2-digit', minute: '2-digit' });

export const formatDate = (ms: number): string =>
    new Date(ms).toLocaleDateString([], { day: 'numeric', month: 'short', year: 'numeric' });

export const joinFacts = (facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' • ');
