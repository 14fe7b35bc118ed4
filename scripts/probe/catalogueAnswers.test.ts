import { openCatalogue } from '../../src/catalogue/openCatalogue';
import starterAsset from '../../src/catalogue/starterAsset';
import { CORRECTIONS } from '../../src/dsp/testing/soundSettings';
import { answer } from './answer';

const ask = (request: object): Promise<any> => answer(JSON.stringify(request), async () => openCatalogue(starterAsset));

it('answers from the catalogue', async () => {
    const name = 'Sennheiser HD 600';
    expect((await ask({ op: 'search', text: 'hd600' })).names[0]).toBe(name);
    expect((await ask({ op: 'suggest', device: 'LE_WH-1000XM4' })).names[0]).toBe('Sony WH-1000XM4');
    expect(await ask({ op: 'model', name })).toMatchObject({ name, filters: CORRECTIONS.hd600, estimated: false });
    expect(await ask({ op: 'count' })).toMatchObject({ models: starterAsset.names.length });
});
