import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { phoneState } from '../../services/simulator/browserPhone';
import { nextTimeOfDay } from '../../services/simulator/nextTimeOfDay';
import { HOUR_MS } from '../../utils/time';
import { GroupLabel } from '../layout/GroupLabel';
import { PillButton } from '../controls/PillButton';
import { TextField } from '../controls/TextField';
import { ButtonRow } from './ButtonRow';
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
    const actions = [
        [t('phone.setClock'), handleSet],
        [t('phone.addHour'), () => phoneState.setClock(phoneState.nowMs() + HOUR_MS)],
        [t('phone.realTime'), () => phoneState.set({ clockOffsetMs: 0 })],
    ] as const;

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
            <ButtonRow>
                {actions.map(([label, onPress]) => (
                    <PillButton key={label} kind="tonal" label={label} onPress={onPress} style={styles.button} />
                ))}
            </ButtonRow>
        </>
    );
};

const styles = StyleSheet.create({
    button: { flexGrow: 1, paddingHorizontal: 12 },
});
