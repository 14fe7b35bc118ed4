export const PRO_STRINGS = {
    features: {
        headphones: 'Unlimited headphones',
        bands10: '10 bands',
        presets: 'Pro presets',
        bass: 'Bass Tuner',
        night: 'Night loudness',
        scenes: 'Pro scenes',
    },
    paywall: {
        title: 'Go Pro',
        subscriberTitle: 'Keep Pro for good',
        toLifetime: 'Change to Lifetime',
        adds: 'Pro adds',
        benefits: {
            headphones: 'Unlimited headphones, in place of two',
            bands10: 'Ten bands, in place of five',
            presets: 'Six more presets, and no limit on yours',
            bass: 'Bass Tuner, for deeper bass',
            night: 'Night loudness, for quiet listening',
            scenes: 'Run and Night scenes, with triggers',
            noAds: 'No ads',
        },
        restore: 'Restore',
        videoClosed: 'The video was closed before its end, so nothing was unlocked.',
        offers: { lifetime: 'Lifetime', yearly: 'Yearly', monthly: 'Monthly' },
        prices: { lifetime: '{{price}} once', yearly: '{{price}} a year', monthly: '{{price}} a month' },
        trial: '{{price}} after a {{days}}-day trial',
        loading: 'Loading offers…',
        orFree: 'Or free for an hour',
        watch: 'Watch video for 1 hour of {{feature}}',
        standIn: 'Purchases and videos are stand-ins in this build. No money changes hands.',
    },
    ads: { plain: 'Ad stand-in • muted', personalised: 'Personalised ad stand-in • muted' },
} as const;

/** What each answer of the store or the ad provider reads as. */
export const STORE_ANSWER_KEYS = {
    restored: 'settings.restored',
    notFound: 'settings.nothingToRestore',
    closed: 'paywall.videoClosed',
    unavailable: 'common.needsConnection',
} as const;
