// Plain JavaScript, so that Metro's configuration can call it before any export.
const { buildSync } = require('esbuild');

/** Bundles the audio thread's code into `public/`, which Expo copies into the export. Metro cannot emit a worklet. */
const buildWorklet = () => {
    buildSync({
        entryPoints: ['src/services/simulator/player/effectWorklet.ts'],
        outdir: 'public/generated',
        bundle: true,
        minify: true,
        format: 'esm',
        target: 'es2022',
    });
};

module.exports = { buildWorklet };
