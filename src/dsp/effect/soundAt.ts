import type { EqBand, FittedVariant, SoundVariant, Sound, SoundTable } from '../../types/sound';

/** The scene's nearest variant at or below the step. A table fitted for another scene only gives its first. */
const fittedVariantAt = ({ mixes }: SoundTable, { scene, loudnessStep }: SoundVariant): FittedVariant => {
    const ofScene = mixes.filter((fittedVariant) => fittedVariant.scene === scene);
    const reached = ofScene.filter((fittedVariant) => fittedVariant.loudnessStep <= loudnessStep);
    return reached[reached.length - 1] ?? ofScene[0] ?? mixes[0];
};

/** Adds a variant's offsets to the fitted gains. A scene's variants are in rising order of step. */
export const soundAt = (table: SoundTable, variant: SoundVariant): Sound => {
    const { weights, inputGainDb, mbc, limiter, preampDb, levelDb } = fittedVariantAt(table, variant);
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
