import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import {
    canAddHeadphone,
    INITIAL_LIBRARY,
    unlockedHeadphones,
    withAutoSwitch,
    withDismissal,
    withHeadphoneChange,
    withHeardHeadphone,
    withNewHeadphone,
    withoutHeadphone,
    withoutLink,
    withPickedHeadphone,
    withRunTrigger,
} from '../rules/library';
import { tidyName } from '../rules/names';
import { LIBRARY_SHAPE } from '../rules/stored/libraryShape';
import { clockService } from '../services/ClockService';
import type { HeadphoneModel } from '../types/catalogue';
import type { Route } from '../types/plan';
import type { Library } from '../types/library';
import type { SceneId } from '../types/sound';
import { storedAs } from './persistence/storage';
import { byUser } from './plan/cause';
import { currentAccess } from './useAccessStore';
import { currentConditions } from './useAudioStore';
import { setDraft } from './useDraftStore';
import { usePlayingStore } from './usePlayingStore';

interface HeadphoneStore extends Library {
    /** Gives the new id, or null at the free limit. */
    add: (label: string, model: HeadphoneModel | null) => string | null;
    pick: (id: string) => void;
    noteHeard: (id: string) => void;
    rename: (id: string, name: string) => void;
    slideStrength: (id: string, strength: number) => void;
    setStrength: (id: string, strength: number) => void;
    setAutoSwitch: (id: string, isAuto: boolean) => void;
    setSceneOnConnect: (id: string, scene: SceneId | null) => void;
    setRunTrigger: (id: string | null) => void;
    unlink: (id: string) => void;
    remove: (id: string) => void;
    dismissRoute: (route: Route) => void;
    clearDismissed: () => void;
}

export const useHeadphoneStore = create<HeadphoneStore>()(
    persist(
        (set, get) => {
            const edit = byUser<Partial<HeadphoneStore>>(set);
            return {
                ...INITIAL_LIBRARY,
                add: (label, model) => {
                    if (!canAddHeadphone(get(), currentAccess())) return null;
                    const id = nanoid();
                    edit(withNewHeadphone(get(), { id, label, model }, currentConditions()));
                    return id;
                },
                pick: (id) => {
                    const isUnlocked = unlockedHeadphones(get().headphones, currentAccess()).some(
                        (each) => each.id === id,
                    );
                    if (isUnlocked) edit(withPickedHeadphone(get(), id, currentConditions()));
                },
                noteHeard: (id) => {
                    if (get().active_headphone_id !== id) set(withHeardHeadphone(get(), id, clockService.nowMs()));
                },
                rename: (id, name) => edit(withHeadphoneChange(get(), id, { label: tidyName(name) })),
                slideStrength: (id, strength) => setDraft({ headphoneId: id, strength }),
                setStrength: (id, strength) => {
                    edit(withHeadphoneChange(get(), id, { strength }));
                    setDraft(null);
                },
                setAutoSwitch: (id, isAuto) => {
                    const isHeard = usePlayingStore.getState().headphoneId === id;
                    edit(withAutoSwitch(get(), id, isAuto, isHeard ? currentConditions().connection : null));
                },
                setSceneOnConnect: (id, scene) => edit(withHeadphoneChange(get(), id, { scene_on_connect: scene })),
                setRunTrigger: (id) => edit(withRunTrigger(get(), id)),
                unlink: (id) => edit(withoutLink(get(), id)),
                remove: (id) => edit(withoutHeadphone(get(), id)),
                dismissRoute: (route) => edit(withDismissal(get(), route, clockService.nowMs())),
                clearDismissed: () => edit({ dismissed: [] }),
            };
        },
        storedAs<Library, HeadphoneStore>('headphones', LIBRARY_SHAPE),
    ),
);
