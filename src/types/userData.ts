import type { EqState } from './eq';
import type { Grants } from './grants';
import type { Headphone, Library, Usage } from './library';
import type { SceneState } from './scenes';
import type { Settings } from './settings';

export interface UserData {
    library: Library;
    usage: Usage;
    eq: EqState;
    scenes: SceneState;
    grants: Grants;
    settings: Settings;
}

/** Where a slider stands while it is still held. */
export type Draft =
    { eq: Partial<EqState> } | { headphoneId: string; change: Partial<Pick<Headphone, 'strength' | 'target_bass_db'>> };
