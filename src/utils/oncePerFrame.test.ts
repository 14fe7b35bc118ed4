import { oncePerFrame } from './oncePerFrame';

const rig = () => {
    const waiting = new Map<number, FrameRequestCallback>();
    let lastId = 0;
    Object.assign(globalThis, {
        requestAnimationFrame: (callback: FrameRequestCallback) => waiting.set(++lastId, callback) && lastId,
        cancelAnimationFrame: (id: number) => waiting.delete(id),
    });
    jest.spyOn(performance, 'now').mockReturnValue(1000);
    const passed: number[] = [];
    const runFrame = (lateMs: number) => {
        const due = [...waiting.values()];
        waiting.clear();
        due.forEach((callback) => callback(1000 - lateMs));
        return passed.splice(0);
    };
    return { runFrame, ...oncePerFrame((value: number) => passed.push(value)) };
};

test('a frame gets only the latest value, once', () => {
    const { call, runFrame } = rig();
    call(1);
    call(2);
    expect([0, 0].map(runFrame)).toEqual([[2], []]);
});

test('late frames are passed over, two at most if a little late and five if very late', () => {
    const { call, runFrame } = rig();
    call(1);
    expect([7, 6].map(runFrame)).toEqual([[], [1]]);
    call(2);
    expect([12, 12, 12].map(runFrame)).toEqual([[], [], [2]]);
    call(3);
    expect([13, 13, 13, 13, 13, 99].map(runFrame)).toEqual([[], [], [], [], [], [3]]);
});

test('a value that is waiting out a late frame can still be cancelled', () => {
    const { call, cancel, runFrame } = rig();
    call(1);
    runFrame(9);
    cancel();
    expect(runFrame(0)).toEqual([]);
});
