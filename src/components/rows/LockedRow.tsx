import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaywall } from '../../hooks/usePaywall';
import { usePalette } from '../../theme/paperTheme';
import type { Feature } from '../../types/grants';
import { Glyph } from '../controls/Glyph';
import type { GlyphName } from '../controls/Glyph';
import { ListRow } from './ListRow';

interface LockedRowProps {
    feature: Feature;
    icon: GlyphName;
    title: string;
    subtitle?: string;
}

/** Stands in the place of a Pro control, and opens the Paywall. */
export const LockedRow = ({ feature, ...row }: LockedRowProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const openPaywall = usePaywall();
    return (
        <ListRow
            {...row}
            aria-label={t('common.locked', { name: row.title })}
            trailing={<Glyph name="lock-closed" size={18} color={palette.mutedText} />}
            onPress={() => openPaywall(feature)}
        />
    );
};
