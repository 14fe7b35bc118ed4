import { useShallow } from 'zustand/shallow';

import { statusOf } from '../../rules/status/status';
import type { Status } from '../../rules/status/status';
import { isCorrecting } from '../../rules/status/toneChanges';
import { usePlanStore } from '../../store/plan/usePlanStore';
import { useAudioStore } from '../../store/useAudioStore';
import { useEarCheckStore } from '../../store/useEarCheckStore';
import { PERMISSION_NAMES, usePermissionStore } from '../../store/usePermissionStore';
import { usePlayingStore } from '../../store/usePlayingStore';
import { useSettingsStore } from '../../store/useSettingsStore';
import type { PermissionName } from '../../types/services';
import { useHeardHeadphone } from '../useHeadphones';
import { useOutputNotice } from './useOutputNotice';

export const useMissingPermissions = (): PermissionName[] =>
    usePermissionStore(useShallow((store) => PERMISSION_NAMES.filter((name) => store[name] !== 'granted')));

export const useStatus = (): Status => {
    const headphone = useHeardHeadphone();
    const facts = {
        isPlanUnsent: usePlanStore(({ failures }) => failures > 0),
        isBypassed: usePlayingStore((store) => store.isBypassed),
        notice: useOutputNotice()?.kind ?? null,
        hasCorrection: headphone !== null && isCorrecting(headphone),
        isChecking: useEarCheckStore(({ step }) => step === 'dipping'),
        hasFailedCheck: useEarCheckStore((store) => store.hasFailed),
        hasSeenQuieterNote: useSettingsStore((store) => store.has_seen_quieter_note),
        missingPermissions: useMissingPermissions(),
    };
    return useAudioStore(useShallow((audio) => statusOf({ ...audio, ...facts })));
};
