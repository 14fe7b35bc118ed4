import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TARGET_BASS_RANGE } from '../../rules/library';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone } from '../../types/library';
import { formatGain } from '../../utils/format';
import { SliderRow } from '../controls/SliderRow';

interface TargetBassSliderProps {
    headphone: Headphone;
}

export const TargetBassSlider = ({ headphone: { id, target_bass_db } }: TargetBassSliderProps): ReactElement => {
    const { t } = useTranslation();
    const { slideTargetBass, setTargetBass } = useHeadphoneStore.getState();
    return (
        <SliderRow
            label={t('detail.bass')}
            value={target_bass_db}
            range={TARGET_BASS_RANGE}
            format={formatGain}
            onSlide={(db) => slideTargetBass(id, db)}
            onCommit={(db) => setTargetBass(id, db)}
        />
    );
};
