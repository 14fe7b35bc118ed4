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
    isCentred?: boolean;
    color?: string;
}

export const AppText = ({ type = 'body', isMuted, isCentred, color, style, ...rest }: AppTextProps): ReactElement => {
    const palette = usePalette();
    const ink = { color: color ?? (isMuted ? palette.mutedText : palette.text) };
    return <Text {...rest} style={[TYPE[type], ink, isCentred && { textAlign: 'center' }, style]} />;
};
