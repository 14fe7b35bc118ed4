import starterAsset from '../catalogue/starterAsset';
import { CatalogueService } from './CatalogueService';

test('nothing is read until asked for, a failed load is tried again, and a good one is kept', async () => {
    const importAsset = jest
        .fn()
        .mockRejectedValueOnce(new Error('unreadable'))
        .mockResolvedValue({ default: starterAsset });
    const service = new CatalogueService(importAsset);
    expect(importAsset).not.toHaveBeenCalled();
    await expect(service.load()).rejects.toThrow('unreadable');

    const [catalogue, again] = await Promise.all([service.load(), service.load()]);
    expect(catalogue.search('hd600', null, 1).models[0].name).toBe('Sennheiser HD 600');
    expect(again).toBe(catalogue);
    expect(importAsset).toHaveBeenCalledTimes(2);
});
