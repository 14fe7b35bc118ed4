import { findPreset } from '../rules/presets';
import { appRig } from './testing/appRig';

test('a locked preset is refused, and the chosen one stays', async () => {
    const app = await appRig().install();
    expect(['bass', 'rock'].map((id) => app.eq().choosePreset(findPreset([], id)!))).toEqual([true, false]);
    expect(app.eq().preset_id).toBe('bass');
});
