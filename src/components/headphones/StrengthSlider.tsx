import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STRENGTH_RANGE } from '../../rules/library';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone } from '../../types/library';
import { formatShare } from '../../utils/format';
import { SliderRow } from '../controls/SliderRow';

interface StrengthSliderProps {
    headphone: Headphone;
}

export const StrengthSlider = ({ headphone: { id, strength } }: StrengthSliderProps): ReactElement => {
    const { t } = useTranslation();
    const { slideStrength, setStrength } = useHeadphoneStore.getState();
    return (
        <SliderRow
            key={id}
            label={t('graph.strength')}
            value={strength}
            range={STRENGTH_RANGE}
            format={formatShare}
            onSlide={(value) => slideStrength(id, value)}
            onCommit={(value) => setStrength(id, value)}
        />
    );
};
