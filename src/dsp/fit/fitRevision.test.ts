import { createHash } from 'node:crypto';

import { ENGINE_IDS, SCENE_IDS } from '../../types/sound';
import type { SoundSettings } from '../../types/sound';
import { CORRECTIONS, soundSettingsOf } from '../testing/soundSettings';
import { FIT_REVISION, buildSoundTable, variantsOf } from './soundTable';

/** One digest a revision, from revision 2 on. Add to the end, and never edit one. */
const DIGESTS = ['fc2191f9a67af261', 'cf7175631bd63c25', '359b2c0370e13eb0', 'f495ae569e6bb17c', '5b5dcaa096456a5c'];

const SETTINGS: Partial<SoundSettings>[] = [
    {},
    ...Object.values(CORRECTIONS).map((filters) => ({ filters })),
    { filters: CORRECTIONS.hd600, strength: 0.6, targetBassDb: 3, bassTunerDb: 5, balance: 0.3, hasLoudness: true },
    { bands: [4, -12, 0, 6, -3, 2, 9, -5, 0, 3], hasLimiter: false },
    { bands: [0, 5, 0, -2, 0, 1, 0, -4, 0, 3], isFiveBand: true },
    {
        points: [
            [30, -30],
            [200, 4],
            [3000, -2],
            [3200, 5],
        ],
    },
];

it('raises FIT_REVISION whenever the fit gives other tables', () => {
    const tables = SETTINGS.map(soundSettingsOf).flatMap((settings) =>
        ENGINE_IDS.flatMap((engine) =>
            [44100, 48000].map((sampleRate) =>
                buildSoundTable(settings, { engine, sampleRate }, variantsOf(settings, SCENE_IDS)),
            ),
        ),
    );
    const digest = createHash('sha256').update(JSON.stringify(tables)).digest('hex').slice(0, 16);
    expect([FIT_REVISION, digest]).toEqual([DIGESTS.length + 1, DIGESTS[DIGESTS.length - 1]]);
});
