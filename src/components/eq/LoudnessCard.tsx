import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { loudnessLiftDb } from '../../dsp/curves/loudness';
import { useSoundVariant } from '../../hooks/useSoundVariant';
import { REFERENCE_VOLUME_RANGE } from '../../rules/eq';
import { useAccessStore } from '../../store/useAccessStore';
import { useAudioStore } from '../../store/useAudioStore';
import { useEqStore } from '../../store/useEqStore';
import { formatAmount, formatWhole } from '../../utils/format';
import { EqSlider } from './EqSlider';
import { LockedRow } from '../rows/LockedRow';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';

const formatVolume = (db: number): string => `${formatWhole(db)} dB`;

export const LoudnessCard = (): ReactElement => {
    const { t } = useTranslation();
    const isAllowed = useAccessStore(({ access }) => access.night);
    const isOn = useEqStore((store) => store.night_loudness);
    const change = useEqStore((store) => store.change);
    const volumeDb = useAudioStore((store) => store.volumeDb);
    const { scene, loudnessStep } = useSoundVariant();
    const row = { icon: 'moon-outline', title: t('eq.loudness'), subtitle: t('eq.loudnessHint') } as const;
    const isHeard = (isAllowed && isOn) || scene === 'night';
    const lift = t('eq.loudnessNow', {
        volume: formatVolume(volumeDb),
        lift: formatAmount(loudnessLiftDb(loudnessStep).bassDb),
    });
    return (
        <RowGroup>
            {isAllowed ? (
                <SwitchRow {...row} isOn={isOn} onChange={(night_loudness) => change({ night_loudness })} />
            ) : (
                <LockedRow {...row} feature="night" />
            )}
            {(isAllowed || isHeard) && (
                <EqSlider
                    field="reference_volume_db"
                    label={t('eq.reference')}
                    range={REFERENCE_VOLUME_RANGE}
                    format={formatVolume}
                    hint={isHeard ? `${t('eq.referenceHint')} ${lift}` : t('eq.referenceHint')}
                />
            )}
        </RowGroup>
    );
};
