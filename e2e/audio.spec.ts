import { truncateSync, writeFileSync } from 'node:fs';

import { expect, test, type Locator, type Page } from '@playwright/test';

import { filterResponseDb } from '../src/dsp/curves/biquad';
import { kWeightedDb, peakDb, rmsDb } from '../src/dsp/testing/signals';
import { CORRECTIONS } from '../src/dsp/testing/soundSettings';
import { addHeadphone, button, group, HD_600, openApp, openTab, slider, startDrag, toggle } from './support/app';
import { chooseFile, gainsDb, pinkNoiseWav, record, tapAudio, type Recording } from './support/audio';
import { setVolume } from './support/phone';

/** Thirds of an octave from 40 Hz to 16 kHz. */
const FREQUENCIES_HZ = Array.from({ length: 27 }, (_, third) => 40 * 2 ** (third / 3));
const CEILING_DB = -0.1;
const SAMPLE_LOOP_FRAMES = 9.6 * 48_000;

const tuningNowRow = (page: Page) => page.getByText('Browser player');

/** The number before "dB" in a readout. */
const readoutDb = async (readout: Locator) =>
    Number(/[−+]?\d+\.\d(?= dB)/.exec(await readout.innerText())?.[0].replace('−', '-'));

/** Records again until the checks hold, since a change takes a ramp to arrive. */
const expectHeard = (page: Page, check: (recording: Recording) => void) =>
    expect(async () => check(await record(page))).toPass({ timeout: 45_000, intervals: [0] });

/** The recording has the published HD 600 filters at this strength, at whatever level, and boosts nothing. */
const expectCorrection = (recording: Recording, strength: number) => {
    const filters = CORRECTIONS.hd600.map((filter) => ({ ...filter, gain_db: filter.gain_db * strength }));
    const wantedDb = filterResponseDb(filters, FREQUENCIES_HZ);
    const heardDb = gainsDb(recording, FREQUENCIES_HZ);
    const errorsDb = heardDb.map((db, index) => db - wantedDb[index]);
    expect(Math.max(...errorsDb) - Math.min(...errorsDb)).toBeLessThan(0.4);
    if (strength > 0) expect(Math.max(...heardDb)).toBeLessThan(0);
};

/** The peak of whatever the app added to the track or took from it. */
const changeDb = ({ source, heard }: Recording, channel: number) =>
    peakDb(heard[channel].map((sample, at) => sample - source[channel][at]));

const playNoise = async (page: Page) => {
    await chooseFile(page, 'noise.wav', pinkNoiseWav());
    await expect(button(page, 'Pause')).toBeVisible();
};

const playNoiseOnHd600 = async (page: Page) => {
    await addHeadphone(page, HD_600);
    await playNoise(page);
    await expectHeard(page, (recording) => expectCorrection(recording, 1));
};

test.beforeEach(async ({ page }) => {
    await tapAudio(page);
    await openApp(page);
});

test.describe('at full volume', () => {
    test.beforeEach(({ page }) => setVolume(page, 0));

    test("the HD 600's correction is in the audio, and follows the strength slider", async ({ page }) => {
        await playNoiseOnHd600(page);
        const strength = slider(page, 'Correction strength');

        await startDrag(page, strength, -0.2, 0);
        await expect(strength).toHaveAttribute('aria-valuenow', /^0\.2/);
        const share = Number(await strength.getAttribute('aria-valuenow'));
        // Heard before the finger lifts.
        await expectHeard(page, (recording) => expectCorrection(recording, share));
        await page.mouse.up();

        await strength.press('Home');
        await expectHeard(page, (recording) => expectCorrection(recording, 0));
    });

    test('Compare plays the original at the same loudness', async ({ page }) => {
        await playNoiseOnHd600(page);
        const correctedDb = kWeightedDb((await record(page)).heard[0]);

        await toggle(page, 'Compare').check();
        await expectHeard(page, (recording) => {
            expectCorrection(recording, 0);
            expect(Math.abs(kWeightedDb(recording.heard[0]) - correctedDb)).toBeLessThan(0.5);
        });

        await toggle(page, 'Compare').uncheck();
        await expectHeard(page, (recording) => expectCorrection(recording, 1));
    });

    test('Off leaves the audio untouched', async ({ page }) => {
        await playNoiseOnHd600(page);
        await toggle(page, 'Equalizer').uncheck();
        await expectHeard(page, (recording) => {
            expect(rmsDb(recording.source[0])).toBeCloseTo(-20, 1);
            for (const channel of [0, 1]) expect(changeDb(recording, channel)).toBeLessThan(-100);
        });
    });

    test('acceptance check 12: all bands at +12 give a preamp of −12 dB and no clipping', async ({ page }) => {
        await button(page, 'Play').click();
        await expect(button(page, 'Pause')).toBeVisible();

        await openTab(page, 'EQ');
        const bands = slider(page, /Hz band$/);
        await expect(bands).toHaveCount(5);
        for (const band of await bands.all()) {
            await band.press('End');
            await expect(band).toHaveAttribute('aria-valuenow', '12');
        }
        await expect.poll(() => readoutDb(group(page, 'Preamp'))).toBeCloseTo(-12, 0);

        // The boost and the preamp cancel, so the loud sample comes out as it went in.
        await expectHeard(page, ({ source, heard }) =>
            expect(Math.abs(rmsDb(heard[0]) - rmsDb(source[0]))).toBeLessThan(0.5),
        );
        const { source, heard } = await record(page, SAMPLE_LOOP_FRAMES);
        for (const channel of [0, 1]) {
            // The effect's delay shows that the audio did pass through it.
            expect(changeDb({ source, heard }, channel)).toBeGreaterThan(-20);
            expect(peakDb(source[channel])).toBeGreaterThan(-1);
            expect(peakDb(heard[channel])).toBeGreaterThan(-1.5);
            expect(peakDb(heard[channel])).toBeLessThanOrEqual(CEILING_DB);
        }
        const meter = group(page, 'Limiter meter');
        await expect(meter).toContainText('Output peak');
        await expect(meter).toContainText('No clipping');
    });
});

test('the meter counts samples over full scale, whatever the volume', async ({ page }) => {
    await chooseFile(page, 'too-loud.wav', pinkNoiseWav(-3));
    await openTab(page, 'EQ');
    const meter = group(page, 'Limiter meter');
    await expect(meter).toContainText(/Clipped samples: [1-9]/);
    expect(await readoutDb(meter)).toBeGreaterThan(0);
});

test('a picked file plays at a safe volume, and shows under "Tuning now" until it is paused', async ({ page }) => {
    await playNoise(page);
    await expect(page.getByText('noise.wav')).toBeVisible();
    await expect(tuningNowRow(page)).toBeVisible();
    await expectHeard(page, ({ source, heard }) => expect(rmsDb(heard[0]) - rmsDb(source[0])).toBeCloseTo(-15, 0));

    await button(page, 'Pause').click();
    await expect(tuningNowRow(page)).toBeHidden();
    await button(page, 'Play').click();
    await expect(tuningNowRow(page)).toBeVisible();
    await expectHeard(page, ({ heard }) => expect(rmsDb(heard[0])).toBeCloseTo(-35, 0));
});

test('a file that cannot be decoded gets a message, and the music plays on', async ({ page }) => {
    await playNoise(page);
    await chooseFile(page, 'notes.mp3', Buffer.from('These are words, not audio.'));
    await expect(page.getByRole('alert')).toContainText('“notes.mp3” could not be decoded as audio');
    await expect(page.getByText('noise.wav')).toBeVisible();
    await expectHeard(page, ({ heard }) => expect(rmsDb(heard[0])).toBeCloseTo(-35, 0));

    await button(page, 'Play the sample').click();
    await expect(page.getByText('Built-in sample')).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
});

test('a file past the size limit is refused', async ({ page }, testInfo) => {
    const path = testInfo.outputPath('concert.wav');
    writeFileSync(path, pinkNoiseWav());
    truncateSync(path, 101e6);
    await chooseFile(page, path);
    await expect(page.getByRole('alert')).toContainText('“concert.wav” is over 100 MB');
    await expect(button(page, 'Play')).toBeVisible();
});
