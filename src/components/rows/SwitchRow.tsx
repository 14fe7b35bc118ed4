import type { ReactElement } from 'react';

import type { GlyphName } from '../controls/Glyph';
import { ListRow } from './ListRow';
import { SwitchTrack } from '../controls/SwitchTrack';

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    icon?: GlyphName;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export const SwitchRow = ({ title, subtitle, icon, isOn, onChange }: SwitchRowProps): ReactElement => (
    <ListRow
        role="switch"
        aria-checked={isOn}
        aria-label={title}
        accessibilityHint={subtitle}
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={<SwitchTrack isOn={isOn} />}
        onPress={() => onChange(!isOn)}
    />
);
