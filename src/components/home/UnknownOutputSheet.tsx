import type { ReactElement } from 'react';

import { useAudioStore } from '../../store/useAudioStore';
import { MatchSheet } from '../headphones/MatchSheet';

interface UnknownOutputSheetProps {
    onClose: () => void;
}

/** The match sheet for the present output, opened by hand. */
export const UnknownOutputSheet = ({ onClose }: UnknownOutputSheetProps): ReactElement => {
    const route = useAudioStore((store) => store.route);
    return <MatchSheet route={route} onClose={onClose} onLeave={onClose} />;
};
