import type { ReactElement } from 'react';

import { useUnlockedHeadphones } from '../../hooks/useHeadphones';
import { useAudioStore } from '../../store/useAudioStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { MatchSheet } from './MatchSheet';

/** The question that the service leaves when an unknown output connects. */
export const PendingOutputSheet = (): ReactElement | null => {
    const route = useAudioStore((store) => store.pendingRoute);
    const clearPendingRoute = useAudioStore((store) => store.clearPendingRoute);
    const dismissRoute = useHeadphoneStore((store) => store.dismissRoute);
    const unlocked = useUnlockedHeadphones();
    if (!route) return null;

    const handleNotNow = (): void => {
        dismissRoute(route);
        void clearPendingRoute();
    };
    return <MatchSheet route={route} ownHeadphones={unlocked} onClose={clearPendingRoute} onNotNow={handleNotNow} />;
};
