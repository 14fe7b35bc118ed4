import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { comparisonSound } from '../../dsp/levels/compare';
import { useFittedSound } from '../../hooks/useFittedSound';
import { useHeardHeadphone } from '../../hooks/useHeadphones';
import { useAudioStore } from '../../store/useAudioStore';
import { SwitchRow } from '../rows/SwitchRow';

const stopComparing = (): void => {
    const { isComparing, compare } = useAudioStore.getState();
    if (isComparing) void compare(null);
};

export const CompareRow = (): ReactElement => {
    const { t } = useTranslation();
    const { sound } = useFittedSound(useHeardHeadphone());
    const isComparing = useAudioStore((store) => store.isComparing);
    const compare = useAudioStore((store) => store.compare);
    // No other screen has the switch that ends it.
    useFocusEffect(useCallback(() => stopComparing, []));
    return (
        <SwitchRow
            title={t('home.compare')}
            subtitle={t('home.compareHint')}
            isOn={isComparing}
            onChange={(isOn) => compare(isOn ? comparisonSound(sound) : null)}
        />
    );
};
