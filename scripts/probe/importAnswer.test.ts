import { answer } from './answer';

const ask = (text: string) => answer(JSON.stringify({ op: 'import', text, hz: [20, 1000] }), jest.fn());

it("answers with an import's curve, or with the message that the user sees", async () => {
    expect(await ask('Filter: ON PK Fc 1000 Hz Gain 4 dB Q 2')).toEqual({ db: [expect.closeTo(0), expect.closeTo(4)] });
    expect(await ask('Include: mine.txt')).toEqual({
        refusal: 'Line 1 points to another file, “mine.txt”. Bring that file instead.',
    });
});
