import { applyWrites } from './gain/writes';
import type { Effect } from '../../types/sound';
import type { EffectCommand } from './ports';

/** The live effect once a command is carried out. Null means that the audio passes untouched. */
export const effectAfter = (effect: Effect | null, command: EffectCommand): Effect | null => {
    switch (command.kind) {
        case 'create':
            return command.effect;
        case 'write':
            return effect && applyWrites(effect, command.writes);
        case 'release':
            return null;
    }
};
