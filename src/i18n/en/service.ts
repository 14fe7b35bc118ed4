export const SERVICE_STRINGS = {
    service: {
        discreet: 'Tuning your sound',
        applied: 'Applied {{label}}',
        plan: {
            notificationTitle: 'Equalizer on',
            offAction: 'Off',
            askTitle: 'Which headphones are these?',
            askText: 'Tap to choose their correction.',
            statusChannel: 'Equalizer status',
            askChannel: 'New headphones',
            tileOn: 'Equalizer on',
            tileOff: 'Equalizer off',
            unknownApp: 'Unknown app',
            unknownOutput: 'Unknown output',
            speaker: 'Speaker',
            noCorrection: 'No correction',
            playingUncorrected: 'Not correcting what is playing. Tap to fix.',
            noControl: 'Not correcting: another equalizer has control.',
            noEffect: 'Not correcting: this phone lacks the audio effect.',
            stopped: 'Stopped by the system. Tap to start it again.',
        },
    },
} as const;
