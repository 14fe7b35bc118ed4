import { systemAudio } from 'system-audio';
import { planWith, readShared } from '../rules/testing/vectors';
import { audioService } from './AudioService';

jest.mock('system-audio', () => ({
    systemAudio: { read: jest.fn(), addListener: jest.fn(), sendPlan: jest.fn(), compare: jest.fn() },
}));

const native = jest.mocked(systemAudio);

/** The Kotlin tests show that the service writes exactly this. */
const snapshot = readShared('vectors/snapshot.json');

test('reads snapshots, and hears of them until it unsubscribes', async () => {
    const json = JSON.stringify(snapshot);
    const remove = jest.fn();
    const onChange = jest.fn();
    native.read.mockResolvedValue(json);
    native.addListener.mockReturnValue({ remove });

    const unsubscribe = audioService.subscribe(onChange);
    native.addListener.mock.calls[0][1]({ json });
    unsubscribe();

    expect(await audioService.read()).toEqual(snapshot);
    expect(onChange.mock.calls).toEqual([[snapshot]]);
    expect(remove).toHaveBeenCalledTimes(1);
});

test('sends a plan as text and passes a refusal on', async () => {
    native.sendPlan.mockRejectedValue(new Error('The document is unsaved.'));
    await expect(audioService.sendPlan(planWith(), 'user')).rejects.toThrow('unsaved');
    expect(native.sendPlan).toHaveBeenCalledWith(JSON.stringify(planWith()), 'user');
});

test('ends Compare with null, not the text "null"', async () => {
    await audioService.compare(null);
    expect(native.compare).toHaveBeenCalledWith(null);
});
