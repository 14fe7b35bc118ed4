import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { correctionOf } from '../../rules/plan/soundSettings';
import { isCorrecting, toneChangesOf } from '../../rules/status/toneChanges';
import type { Headphone } from '../../types/library';

/** What a headphone's correction does, such as "More bass, softer treble". */
export const useToneWords = (headphone: Headphone | null): string => {
    const { t } = useTranslation();
    return useMemo(() => {
        if (!headphone || !isCorrecting(headphone)) return t('home.noCorrection');
        const words = toneChangesOf(correctionOf(headphone), headphone.strength)
            .map(({ region, direction, isSlight }) => {
                const change = t(`tone.${region}.${direction}`);
                return isSlight ? t('tone.slightly', { change }) : change;
            })
            .join(', ');
        return words === '' ? t('tone.subtle') : words[0].toUpperCase() + words.slice(1);
    }, [headphone, t]);
};
