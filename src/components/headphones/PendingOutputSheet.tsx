import type { ReactElement } from 'react';

import { useAudioStore } from '../../store/useAudioStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { MatchSheet } from './MatchSheet';

/** The question that the service leaves when an unknown output connects. */
export const PendingOutputSheet = (): ReactElement | null => {
    const route = useAudioStore((store) => store.pendingRoute);
    const clearPendingRoute = useAudioStore((store) => store.clearPendingRoute);
    const dismissRoute = useHeadphoneStore((store) => store.dismissRoute);
    if (!route) return null;

    const handleNotNow = (): void => {
        dismissRoute(route);
        void clearPendingRoute();
    };
    return <MatchSheet route={route} onClose={clearPendingRoute} onNotNow={handleNotNow} />;
};
