import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { usePalette } from '../../theme/paperTheme';
import { TYPE } from '../../theme/typography';
import type { TypeRole } from '../../theme/typography';

interface AppTextProps extends TextProps {
    children: ReactNode;
    type?: TypeRole;
    isMuted?: boolean;
    color?: string;
}

export const AppText = ({ type = 'body', isMuted, color, style, ...textProps }: AppTextProps): ReactElement => {
    const palette = usePalette();
    return (
        <Text
            {...textProps}
            style={[TYPE[type], { color: color ?? (isMuted ? palette.mutedText : palette.text) }, style]}
        />
    );
};
