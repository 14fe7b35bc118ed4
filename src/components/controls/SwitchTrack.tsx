import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { usePalette } from '../../theme/paperTheme';

interface SwitchTrackProps {
    isOn: boolean;
}

/** The picture of a switch. The row around it is the control, so that the target is large and has one label. */
export const SwitchTrack = ({ isOn }: SwitchTrackProps): ReactElement => {
    const { accent, onAccent, mutedText, track, clear } = usePalette();
    const colors = isOn ? { backgroundColor: accent, borderColor: accent } : { borderColor: track };
    return (
        <View aria-hidden pointerEvents="none" style={[styles.track, colors]}>
            <Switch
                value={isOn}
                // Nothing else keeps a browser from giving it a focus stop of its own.
                disabled={Platform.OS === 'web'}
                color={onAccent}
                thumbColor={isOn ? onAccent : mutedText}
                trackColor={{ true: clear, false: clear }}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    track: { width: 50, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15, borderWidth: 2 },
});
