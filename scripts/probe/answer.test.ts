import { openCatalogue } from '../../src/catalogue/openCatalogue';
import starterAsset from '../../src/catalogue/starterAsset';
import { CORRECTIONS, soundOf, soundSettingsOf } from '../../src/dsp/testing/soundSettings';
import { answer } from './answer';

const ask = (request: object): Promise<any> => answer(JSON.stringify(request), async () => openCatalogue(starterAsset));

it("plans the app's own sound, with defaults for what is left out and without opening the catalogue", async () => {
    const { preampDb, effect } = soundOf(soundSettingsOf({ filters: CORRECTIONS.hd600, bassTunerDb: 4 }), 'full');
    const getCatalogue = jest.fn();
    const line = JSON.stringify({ op: 'plan', filters: CORRECTIONS.hd600, bass_tuner_db: 4 });
    expect(await answer(line, getCatalogue)).toEqual({ preampDb, effect });
    expect(getCatalogue).not.toHaveBeenCalled();
});

it('answers from the catalogue', async () => {
    const name = 'Sennheiser HD 600';
    expect((await ask({ op: 'search', text: 'hd600' })).names[0]).toBe(name);
    expect((await ask({ op: 'suggest', device: 'LE_WH-1000XM4' })).names[0]).toBe('Sony WH-1000XM4');
    expect(await ask({ op: 'model', name })).toMatchObject({ name, filters: CORRECTIONS.hd600, estimated: false });
    expect(await ask({ op: 'count' })).toMatchObject({ models: starterAsset.names.length });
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
