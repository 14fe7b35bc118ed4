import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { PillButton } from './PillButton';

interface ButtonRowProps {
    /** Keyed by place, so that a button keeps the focus when its label changes or its neighbour goes. */
    buttons: (ComponentProps<typeof PillButton> | false | undefined)[];
    buttonStyle?: ViewStyle;
}

export const ButtonRow = ({ buttons, buttonStyle = styles.equal }: ButtonRowProps): ReactElement => (
    <View style={styles.row}>
        {buttons.map((button, place) => button && <PillButton key={place} {...button} style={buttonStyle} />)}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    equal: { flex: 1 },
});
