import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '../theme/paperTheme';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';
import { ListRow } from './ListRow';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    icon?: GlyphName;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    isLocked?: boolean;
}

export const SwitchRow = ({ title, subtitle, icon, isOn, onChange, isLocked }: SwitchRowProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    return (
        <ListRow
            role="switch"
            aria-checked={isOn}
            aria-label={isLocked ? t('common.locked', { name: title }) : title}
            accessibilityHint={subtitle}
            title={title}
            subtitle={subtitle}
            icon={icon}
            trailing={isLocked ? <Glyph name="lock-closed" color={palette.mutedText} /> : <SwitchTrack isOn={isOn} />}
            onPress={() => onChange(!isOn)}
        />
    );
};
