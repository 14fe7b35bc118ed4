import type { EqState } from './eq';
import type { Grants } from './grants';
import type { Library } from './library';
import type { SceneState } from './scenes';
import type { Settings } from './settings';

export interface UserData {
    library: Library;
    eq: EqState;
    scenes: SceneState;
    grants: Grants;
    settings: Settings;
}

/** Where a slider stands while it is still held. */
export type Draft = { eq: Partial<EqState> } | { headphoneId: string; strength: number };
