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

export const SwitchRow = ({ isOn, onChange, ...row }: SwitchRowProps): ReactElement => (
    <ListRow
        {...row}
        role="switch"
        aria-checked={isOn}
        aria-label={row.title}
        accessibilityHint={row.subtitle}
        trailing={<SwitchTrack isOn={isOn} />}
        onPress={() => onChange(!isOn)}
    />
);
