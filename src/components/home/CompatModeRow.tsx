import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAudioStore } from '../../store/useAudioStore';
import { StatusStrip } from '../layout/StatusStrip';
import { SwitchRow } from '../rows/SwitchRow';

interface CompatModeRowProps {
    hint: string;
}

export const CompatModeRow = ({ hint }: CompatModeRowProps): ReactElement => {
    const { t } = useTranslation();
    const isOn = useAudioStore((store) => store.isCompatMode);
    const isRefused = useAudioStore((store) => store.isCompatRefused);
    const setCompatMode = useAudioStore((store) => store.setCompatMode);
    return (
        <>
            <SwitchRow
                icon="layers-outline"
                title={t('home.compat')}
                subtitle={hint}
                isOn={isOn}
                onChange={setCompatMode}
            />
            {isRefused && (
                <View style={styles.refusal}>
                    <StatusStrip isProblem icon="warning" message={t('home.compatRefused')} />
                </View>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    refusal: { padding: 12, paddingTop: 0 },
});
