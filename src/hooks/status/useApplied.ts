import { useShallow } from 'zustand/shallow';

import { appliedOf } from '../../rules/status/applied';
import type { Applied } from '../../rules/status/applied';
import { useAudioStore } from '../../store/useAudioStore';
import { useEarCheckStore } from '../../store/useEarCheckStore';
import { usePlayingStore } from '../../store/usePlayingStore';

/** What a screen may show as applied. `usePlayingStore` says only what the plan calls for. */
export const useApplied = (): Applied => {
    const planned = usePlayingStore(useShallow(({ headphoneId, isBypassed }) => ({ headphoneId, isBypassed })));
    const hasFailedCheck = useEarCheckStore((store) => store.hasFailed);
    return useAudioStore(useShallow((audio) => appliedOf({ ...audio, hasFailedCheck }, planned)));
};
