import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RIPPLE } from '../../theme/colors';
import { TOUCH_TARGET } from '../../theme/metrics';
import { keyProps } from '../../utils/keyProps';

interface TouchableProps extends AccessibilityProps {
    children: ReactNode;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

export const Touchable = ({ children, onPress, role = 'button', style, ...access }: TouchableProps): ReactElement => (
    <TouchableRipple
        {...access}
        // A browser presses only buttons with the space bar by itself.
        {...(role !== 'button' && keyProps({ ' ': onPress }))}
        role={role}
        borderless
        rippleColor={RIPPLE}
        onPress={() => onPress()}
        style={[styles.target, style]}
    >
        <>{children}</>
    </TouchableRipple>
);

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
