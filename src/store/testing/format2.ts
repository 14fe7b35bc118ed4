// What stored format 2 holds, by key. Once it is released, never edit this: later versions must open it as it is.
import { FORMAT_1 } from './format1';

const [{ model }] = FORMAT_1.headphones.headphones;

export const FORMAT_2 = {
    headphones: {
        headphones: [
            {
                id: 'q7Wm2Kx9TnB4cLz0RvHsE',
                label: 'Travel 🎧',
                model,
                imported: {
                    name: 'From a forum',
                    filters: [{ kind: 'PK', fc_hz: 2500, gain_db: -3.5, q: 1.41 }],
                    points: [
                        [20, 2],
                        [500, 0],
                        [19871, -1.5],
                    ],
                },
                target_bass_db: -2.5,
                links: [
                    { kind: 'bluetooth', key: 'bluetooth:00:11:22:AA:BB:CC', name: 'Cans' },
                    { kind: 'bluetooth', key: 'name:LE_Cans', name: 'LE_Cans' },
                    { kind: 'usb', key: 'usb:Dongle', name: 'Dongle' },
                    { kind: 'wired', key: 'wired', name: null },
                ],
                strength: 0.8,
                auto: false,
                run_trigger: true,
                scene_on_connect: 'night',
                created_at: '2027-02-01T09:00:00.000Z',
            },
            {
                id: 'Yp3Jd6Fa1GuN8oXe5CiMt',
                label: 'Spare',
                model: null,
                imported: null,
                target_bass_db: 0,
                links: [],
                strength: 1,
                auto: true,
                run_trigger: false,
                scene_on_connect: null,
                created_at: '2027-02-01T10:00:00.000Z',
            },
        ],
        dismissed: FORMAT_1.headphones.dismissed,
        picked: { headphone_id: 'q7Wm2Kx9TnB4cLz0RvHsE', connection: 12 },
    },
    usage: { heard_ids: ['q7Wm2Kx9TnB4cLz0RvHsE'] },
    eq: FORMAT_1.eq,
    scenes: { ...FORMAT_1.scenes, hold: { ...FORMAT_1.scenes.hold, released: true } },
    grants: { ...FORMAT_1.grants, clock_seen_at: '2027-01-06T09:30:00.000Z' },
    settings: {
        is_onboarded: true,
        has_seen_quieter_note: true,
        engine: 'full',
        speaker_eq: true,
        notification_style: 'discreet',
        ad_consent: true,
    },
};

const CHECKSUMS: Record<string, number> = {
    headphones: 4115669510,
    usage: 2728524929,
    eq: 2757556576,
    scenes: 3710495151,
    grants: 1183680714,
    settings: 2832664759,
};

export const format2Texts = (): Record<string, string> =>
    Object.fromEntries(
        Object.entries(FORMAT_2).flatMap(([key, state]) =>
            [key, `last-good/${key}`].map((name) => [
                name,
                JSON.stringify({ state, version: 2, checksum: CHECKSUMS[key] }),
            ]),
        ),
    );
