import debounce from 'lodash.debounce';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// Android counts two taps within 300 ms as a double tap.
const SHIELD_MS = 350;

const useIsRaised = create(() => false);
const lowerSoon = debounce(() => useIsRaised.setState(false), SHIELD_MS);

export const raiseTapShield = (): void => {
    useIsRaised.setState(true);
    lowerSoon();
};

/** Takes the second half of a double tap, which would land on whatever the first half brought under the finger. */
export const TapShield = (): ReactElement | null =>
    useIsRaised() ? (
        <View onStartShouldSetResponder={() => true} collapsable={false} style={StyleSheet.absoluteFill} />
    ) : null;
