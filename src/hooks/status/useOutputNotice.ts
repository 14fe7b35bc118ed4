import { outputNoticeOf } from '../../rules/status/outputNotice';
import type { OutputNotice } from '../../rules/status/outputNotice';
import { useAudioStore } from '../../store/useAudioStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { usePlayingStore } from '../../store/usePlayingStore';
import { useUnlockedHeadphones } from '../useHeadphones';

/** Null while the plan has a headphone for the present output. */
export const useOutputNotice = (): OutputNotice | null => {
    const route = useAudioStore((store) => store.route);
    const hasHeadphone = usePlayingStore(({ headphoneId }) => headphoneId !== null);
    const headphones = useHeadphoneStore((store) => store.headphones);
    const unlocked = useUnlockedHeadphones();
    return hasHeadphone ? null : outputNoticeOf(route, headphones, unlocked);
};
