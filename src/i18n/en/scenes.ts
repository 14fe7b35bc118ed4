export const SCENE_STRINGS = {
    scenes: {
        title: 'Scenes',
        names: { everyday: 'Everyday', commute: 'Commute', run: 'Run', night: 'Night' },
        hints: {
            everyday: 'Your correction and EQ',
            commute: 'More bass and presence',
            run: 'Punchy bass, clear vocals',
            night: 'Full and soft at low volume',
        },
        cause: { output: 'Your headphones started this scene.', schedule: 'The schedule started this scene.' },
        automatic: 'Automatic scenes',
        schedule: 'Night schedule',
        scheduleHint: 'Starts Night at the same time every day',
        night_start: 'Night starts',
        night_end: 'Night ends',
        notATime: 'Use a time from 00:00 to 23:59.',
        sameTime: 'Night cannot start when it ends.',
        runTrigger: 'Run trigger',
        runTriggerHint: 'Starts Run when the headphones you choose connect',
        runTriggerSet: 'Starts Run when {{name}} connects',
        runTriggerEmpty: 'Add headphones first, then choose the ones you run with',
    },
} as const;
