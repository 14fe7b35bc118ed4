import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeadroom } from '../../hooks/useHeadroom';
import { headroomVerdict } from '../../rules/headroomVerdict';
import { useEqStore } from '../../store/useEqStore';
import { formatAmount, formatGain, formatHz, formatPeak } from '../../utils/format';
import { ListRow } from '../rows/ListRow';
import { HEADROOM_ICONS } from '../controls/icons';
import { PeakMeter } from './PeakMeter';
import { ReadoutRow } from '../rows/ReadoutRow';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';

export const HeadroomCard = (): ReactElement => {
    const { t } = useTranslation();
    const hasLimiter = useEqStore((store) => store.limiter);
    const change = useEqStore((store) => store.change);
    const headroom = useHeadroom();
    const { preampDb, peak, reserveDb, ceilingDb, loudPeakDb } = headroom;
    const { kind, totalDb } = headroomVerdict(headroom);
    return (
        <RowGroup label={t('headroom.title')}>
            <ListRow icon={HEADROOM_ICONS[kind]} title={t(`headroom.${kind}`, { db: formatAmount(totalDb) })} />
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
                value={formatGain(-reserveDb)}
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
