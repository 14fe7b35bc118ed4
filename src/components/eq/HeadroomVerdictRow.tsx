import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HeadroomVerdict } from '../../rules/headroomVerdict';
import { formatAmount } from '../../utils/format';
import type { GlyphName } from '../controls/Glyph';
import { ListRow } from '../rows/ListRow';

interface HeadroomVerdictRowProps {
    verdict: HeadroomVerdict;
    onPress?: () => void;
}

const ICONS: Record<HeadroomVerdict['kind'], GlyphName> = {
    notApplied: 'shield-outline',
    untouched: 'shield-checkmark-outline',
    turnedDown: 'shield-checkmark-outline',
    atRisk: 'warning-outline',
};

export const HeadroomVerdictRow = ({ verdict: { kind, totalDb }, onPress }: HeadroomVerdictRowProps): ReactElement => {
    const { t } = useTranslation();
    return (
        <ListRow icon={ICONS[kind]} title={t(`headroom.${kind}`, { db: formatAmount(totalDb) })} onPress={onPress} />
    );
};
