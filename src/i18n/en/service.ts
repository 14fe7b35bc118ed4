export const SERVICE_STRINGS = {
    service: {
        title: 'Equalizer on',
        discreet: 'Tuning your sound',
        offAction: 'Off',
        applied: 'Applied {{label}}',
        askTitle: 'Which headphones are these?',
        askText: 'Tap to choose their correction.',
        statusChannel: 'Equalizer status',
        askChannel: 'New headphones',
        tileOn: 'Equalizer on',
        tileOff: 'Equalizer off',
        unknownApp: 'Unknown app',
    },
} as const;
