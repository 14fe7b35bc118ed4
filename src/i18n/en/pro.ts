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
        text: 'Unlimited headphones and saved presets, 10 bands, six more presets, Bass Tuner, Night loudness, the Run and Night scenes with their triggers, and no ads.',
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
