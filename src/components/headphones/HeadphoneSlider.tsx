import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STRENGTH_RANGE, TARGET_BASS_RANGE } from '../../rules/library';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone } from '../../types/library';
import { formatGain, formatShare } from '../../utils/format';
import { SliderRow } from '../controls/SliderRow';

interface HeadphoneSliderProps {
    headphone: Headphone;
    field: keyof typeof SLIDERS;
}

const SLIDERS = {
    strength: { labelKey: 'graph.strength', range: STRENGTH_RANGE, format: formatShare },
    target_bass_db: { labelKey: 'detail.bass', range: TARGET_BASS_RANGE, format: formatGain },
} as const;

export const HeadphoneSlider = ({ headphone, field }: HeadphoneSliderProps): ReactElement => {
    const { t } = useTranslation();
    const { slideStrength, setStrength, slideTargetBass, setTargetBass } = useHeadphoneStore.getState();
    const [slide, commit] = field === 'strength' ? [slideStrength, setStrength] : [slideTargetBass, setTargetBass];
    const { labelKey, ...slider } = SLIDERS[field];
    return (
        <SliderRow
            key={headphone.id}
            {...slider}
            label={t(labelKey)}
            value={headphone[field]}
            onSlide={(value) => slide(headphone.id, value)}
            onCommit={(value) => commit(headphone.id, value)}
        />
    );
};
