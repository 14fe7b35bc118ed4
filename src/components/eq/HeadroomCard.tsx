import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeadroom } from '../../hooks/useHeadroom';
import { useEqStore } from '../../store/useEqStore';
import { formatAmount, formatGain, formatHz, formatPeak } from '../../utils/format';
import { HeadroomVerdictRow } from './HeadroomVerdictRow';
import { PeakMeter } from './PeakMeter';
import { ReadoutRow } from '../rows/ReadoutRow';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';

export const HeadroomCard = (): ReactElement => {
    const { t } = useTranslation();
    const hasLimiter = useEqStore((store) => store.limiter);
    const change = useEqStore((store) => store.change);
    const headroom = useHeadroom();
    const { kind, preampDb, peak, reserveDb, ceilingDb, loudPeakDb } = headroom;
    return (
        <RowGroup label={t('headroom.title')}>
            <HeadroomVerdictRow verdict={headroom} />
            <ReadoutRow
                label={t('headroom.preamp')}
                value={formatGain(preampDb)}
                reason={
                    peak
                        ? t('headroom.preampWhy', {
                              frequency: formatHz(peak.hz),
                              layer: t(`headroom.layers.${peak.layer}`),
                          })
                        : t('headroom.preampUnused')
                }
            />
            <ReadoutRow
                label={t('headroom.reserve')}
                value={formatAmount(reserveDb)}
                reason={
                    ceilingDb === null
                        ? t('headroom.reserveOff')
                        : t('headroom.reserveWhy', { ceiling: formatPeak(ceilingDb) })
                }
            />
            <SwitchRow
                title={t('headroom.limiter')}
                subtitle={t('headroom.limiterHint')}
                isOn={hasLimiter}
                onChange={(limiter) => change({ limiter })}
            />
            <PeakMeter calculatedPeakDb={loudPeakDb} isAtRisk={kind === 'atRisk'} />
        </RowGroup>
    );
};
