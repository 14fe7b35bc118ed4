export const GRAPH_STRINGS = {
    graph: {
        measured: 'Measured',
        estimated: 'Estimated',
        target: 'Target',
        result: 'Result',
        eqOnly: 'Your EQ',
        delivered: 'Delivered',
        deliveredNote: 'Delivered: what this phone can really do, where it cannot follow the result.',
        distance: 'Distance from target',
        distanceSpoken: 'Distance from target: {{before}} before, {{after}} after',
        credit: 'Target: {{target}}. Measured by {{source}}, corrected by AutoEq.',
        estimateNote: 'No curve is published for this model, so it and the result are estimated from the correction.',
        summary: 'Frequency response graph. Against the target, as measured: {{measured}}. Result: {{result}}.',
        eqSummary: 'Frequency response graph of your EQ: {{result}}.',
        regions: 'bass {{bass}}, mids {{mids}}, treble {{treble}}',
        strength: 'Correction strength',
    },
} as const;
