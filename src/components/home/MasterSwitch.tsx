import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAudioStore } from '../../store/useAudioStore';
import { RADIUS } from '../../theme/metrics';
import { AppText } from '../controls/AppText';
import { SwitchTrack } from '../controls/SwitchTrack';
import { Touchable } from '../controls/Touchable';

export const MasterSwitch = (): ReactElement => {
    const { t } = useTranslation();
    const isOn = useAudioStore(({ status }) => status !== 'off' && status !== 'stopped');
    const setEnabled = useAudioStore((store) => store.setEnabled);
    return (
        <Touchable
            role="switch"
            aria-checked={isOn}
            aria-label={t('home.masterSwitch')}
            onPress={() => setEnabled(!isOn)}
            style={styles.switch}
        >
            <AppText type="label" isMuted>
                {t(isOn ? 'common.on' : 'common.off')}
            </AppText>
            <SwitchTrack isOn={isOn} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    switch: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: 10,
        paddingRight: 4,
        borderRadius: RADIUS.card,
    },
});
