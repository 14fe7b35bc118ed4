import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../controls/AppText';
import type { Pen } from './curveLines';

interface LegendKeyProps extends Pen {
    name: string;
}

const Key = ({ name, ...pen }: LegendKeyProps): ReactElement => (
    <View style={styles.key}>
        <Svg width={22} height={8} style={styles.sample}>
            <Path d="M3 4h16" strokeLinecap="round" {...pen} />
        </Svg>
        <AppText type="caption" isMuted style={styles.name}>
            {name}
        </AppText>
    </View>
);

export const LegendKey = memo(Key);

const styles = StyleSheet.create({
    key: { flexDirection: 'row', gap: 6 },
    sample: { marginTop: 5, flexShrink: 0 },
    name: { flexShrink: 1 },
});
