import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { phoneState } from '../../services/simulator/browserPhone';
import { nextTimeOfDay } from '../../services/simulator/nextTimeOfDay';
import { HOUR_MS } from '../../utils/time';
import { GroupLabel } from '../layout/GroupLabel';
import { ButtonRow } from '../controls/ButtonRow';
import { TextField } from '../controls/TextField';
import { useBrowserText } from './useBrowserText';
import { usePhoneTime } from './usePhoneTime';

export const ClockSection = (): ReactElement => {
    const t = useBrowserText();
    const time = usePhoneTime();
    const [text, setText] = useState('');
    const [isInvalid, setIsInvalid] = useState(false);

    const handleSet = (): void => {
        const nowMs = nextTimeOfDay(text, phoneState.nowMs());
        setIsInvalid(nowMs === null);
        if (nowMs !== null) phoneState.setClock(nowMs);
    };
    const buttons = [
        { label: t('phone.setClock'), onPress: handleSet },
        { label: t('phone.addHour'), onPress: () => phoneState.setClock(phoneState.nowMs() + HOUR_MS) },
        { label: t('phone.realTime'), onPress: () => phoneState.set({ clockOffsetMs: 0 }) },
    ];

    return (
        <>
            <GroupLabel>{t('phone.clock', { time })}</GroupLabel>
            <TextField
                label={t('phone.time')}
                placeholder="23:00"
                value={text}
                error={isInvalid ? t('phone.timeInvalid') : null}
                onChangeText={setText}
                onSubmitEditing={handleSet}
            />
            <ButtonRow buttons={buttons.map((button) => ({ ...button, kind: 'tonal' }))} buttonStyle={styles.button} />
        </>
    );
};

const styles = StyleSheet.create({
    button: { flexGrow: 1, paddingHorizontal: 12 },
});
