import { openCatalogue } from '../../src/catalogue/openCatalogue';
import starterAsset from '../../src/catalogue/starterAsset';
import { CORRECTIONS, soundOf, soundSettingsOf } from '../../src/dsp/testing/soundSettings';
import { answer } from './answer';

it("plans the app's own sound, with defaults for what is left out and without opening the catalogue", async () => {
    const { preampDb, effect } = soundOf(soundSettingsOf({ filters: CORRECTIONS.hd600, bassTunerDb: 4 }), 'full');
    const getCatalogue = jest.fn();
    const line = JSON.stringify({ op: 'plan', filters: CORRECTIONS.hd600, bass_tuner_db: 4 });
    expect(await answer(line, getCatalogue)).toEqual({ preampDb, effect });
    expect(getCatalogue).not.toHaveBeenCalled();
});

it.each([
    'not json',
    'null',
    '{"op":"dance"}',
    '{"op":"model","name":"hd600"}',
    '{"op":"plan","bands":[1,2]}',
    '{"op":"plan","sampleRate":0}',
    '{"op":"plan","filters":[{"kind":"PK","fc_hz":100,"gain_db":3,"q":0}]}',
])('answers %s with an error', async (line) => {
    expect(await answer(line, async () => openCatalogue(starterAsset))).toEqual({ error: expect.any(String) });
});
