import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { withDismissal, withLink, withoutDismissal, withoutLink } from '../rules/headphones/links';
import { addRefusal, unlockedHeadphones } from '../rules/headphones/slots';
import {
    INITIAL_LIBRARY,
    withAutoSwitch,
    withCorrection,
    withHeadphoneChange,
    withNewHeadphone,
    withoutHeadphone,
    withRunTrigger,
} from '../rules/library';
import type { NewHeadphone } from '../rules/library';
import { tidyName } from '../rules/names';
import { LIBRARY_SHAPE } from '../rules/stored/shapes';
import { clockService } from '../services/ClockService';
import type { HeadphoneModel } from '../types/catalogue';
import type { Route } from '../types/plan';
import type { CorrectionChoice, Headphone, Library, OutputLink } from '../types/library';
import type { SceneId } from '../types/sound';
import { storedAs } from './persistence/storage';
import { byUser } from './plan/cause';
import { currentAccess } from './useAccessStore';
import { currentConditions } from './useAudioStore';
import { setDraft } from './useDraftStore';
import { usePlayingStore } from './usePlayingStore';
import { useUsageStore } from './useUsageStore';

interface HeadphoneStore extends Library {
    /** Gives the new id, or null at a limit. */
    add: (
        label: string,
        model: HeadphoneModel | null,
        more?: Pick<NewHeadphone, 'imported' | 'output'>,
    ) => string | null;
    /** Uses a headphone on an output, by default the present one. False when the headphone is locked. */
    pick: (id: string, output?: Route) => boolean;
    setCorrection: (id: string, choice: CorrectionChoice) => void;
    /** Another measurement of the same product. The name stays. */
    setVersion: (id: string, model: HeadphoneModel) => void;
    removeImport: (id: string) => void;
    rename: (id: string, name: string) => void;
    slideStrength: (id: string, strength: number) => void;
    setStrength: (id: string, strength: number) => void;
    slideTargetBass: (id: string, db: number) => void;
    setTargetBass: (id: string, db: number) => void;
    setAutoSwitch: (id: string, isAuto: boolean) => void;
    setSceneOnConnect: (id: string, scene: SceneId | null) => void;
    setRunTrigger: (id: string | null) => void;
    unlink: (id: string, link: OutputLink) => void;
    remove: (id: string) => void;
    dismissRoute: (route: Route) => void;
    clearDismissal: (linkKey: string) => void;
}

export const useHeadphoneStore = create<HeadphoneStore>()(
    persist(
        (set, get) => {
            const edit = byUser<Partial<HeadphoneStore>>(set);
            const change = (id: string, fields: Partial<Headphone>): void =>
                edit(withHeadphoneChange(get(), id, fields));
            const endSlide = (id: string, fields: Partial<Headphone>): void => {
                change(id, fields);
                setDraft(null);
            };
            return {
                ...INITIAL_LIBRARY,
                add: (label, model, more) => {
                    if (addRefusal(get().headphones, currentAccess())) return null;
                    const id = nanoid();
                    edit(withNewHeadphone(get(), { id, label, model, ...more }, currentConditions()));
                    return id;
                },
                pick: (id, output) => {
                    const unlocked = unlockedHeadphones(get().headphones, useUsageStore.getState(), currentAccess());
                    if (!unlocked.some((each) => each.id === id)) return false;
                    const present = currentConditions();
                    edit(withLink(get(), id, output ?? present.route, present));
                    return true;
                },
                setCorrection: (id, choice) => edit(withCorrection(get(), id, choice)),
                setVersion: (id, model) => change(id, { model }),
                removeImport: (id) => change(id, { imported: null }),
                rename: (id, name) => change(id, { label: tidyName(name) }),
                slideStrength: (id, strength) => setDraft({ headphoneId: id, change: { strength } }),
                setStrength: (id, strength) => endSlide(id, { strength }),
                slideTargetBass: (id, db) => setDraft({ headphoneId: id, change: { target_bass_db: db } }),
                setTargetBass: (id, db) => endSlide(id, { target_bass_db: db }),
                setAutoSwitch: (id, isAuto) => {
                    const isHeard = usePlayingStore.getState().headphoneId === id;
                    edit(withAutoSwitch(get(), id, isAuto, isHeard ? currentConditions().connection : null));
                },
                setSceneOnConnect: (id, scene) => change(id, { scene_on_connect: scene }),
                setRunTrigger: (id) => edit(withRunTrigger(get(), id)),
                unlink: (id, link) => edit(withoutLink(get(), id, link, currentConditions().route)),
                remove: (id) => edit(withoutHeadphone(get(), id)),
                dismissRoute: (route) => edit(withDismissal(get(), route, clockService.nowMs())),
                clearDismissal: (linkKey) => edit(withoutDismissal(get(), linkKey)),
            };
        },
        storedAs<Library, HeadphoneStore>('headphones', LIBRARY_SHAPE),
    ),
);
