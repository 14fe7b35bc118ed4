import type { EqBand, Mix, Moment, Sound, SoundTable } from '../../types/sound';

/** The scene's nearest mix at or below the step. A table fitted for another scene only gives its first mix. */
const mixAt = ({ mixes }: SoundTable, { scene, loudnessStep }: Moment): Mix => {
    const ofScene = mixes.filter((mix) => mix.scene === scene);
    const reached = ofScene.filter((mix) => mix.loudnessStep <= loudnessStep);
    return reached[reached.length - 1] ?? ofScene[0] ?? mixes[0];
};

/** Adds a moment's offsets to the fitted gains. Mixes of a scene are in rising order of step. */
export const soundAt = (table: SoundTable, moment: Moment): Sound => {
    const { weights, inputGainDb, mbc, limiter, preampDb, levelDb } = mixAt(table, moment);
    const stage = (cutoffsHz: number[], first: number): EqBand[] =>
        cutoffsHz.map((cutoffHz, band) => [
            cutoffHz,
            weights.reduce(
                (gainDb, weight, layer) => gainDb + weight * table.offsetsDb[layer][first + band],
                table.gainsDb[first + band],
            ),
        ]);
    const preEq = stage(table.preCutoffsHz, 0);
    const postEq = stage(table.postCutoffsHz, preEq.length);
    return { effect: { frameMs: table.frameMs, inputGainDb, preEq, postEq, mbc, limiter }, preampDb, levelDb };
};
