import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { phoneState } from '../../services/simulator/browserPhone';
import { deviceSchema, MAX_NAME_LENGTH } from '../../services/simulator/devices';
import type { Device } from '../../services/simulator/devices';
import { MIN_VOLUME_DB } from '../../services/simulator/PhoneState';
import { formatWhole } from '../../utils/format';
import { GroupLabel } from '../layout/GroupLabel';
import { ButtonRow } from '../controls/ButtonRow';
import { SliderRow } from '../controls/SliderRow';
import { TextField } from '../controls/TextField';
import { useBrowserText } from './useBrowserText';
import { usePhoneState } from './usePhoneState';

const KINDS: Device['kind'][] = ['bluetooth', 'usb', 'car', 'wired', 'speaker'];
const VOLUME_RANGE = { min: MIN_VOLUME_DB, max: 0, step: 1 };

const handleVolume = (volumeDb: number): void => phoneState.set({ volumeDb });

export const OutputSection = (): ReactElement => {
    const t = useBrowserText();
    const { device, volumeDb } = usePhoneState((state) => state);
    const deviceName = 'name' in device ? device.name : '';
    const [name, setName] = useState(deviceName);
    const [isNameMissing, setIsNameMissing] = useState(false);

    const handleConnect = (kind: Device['kind']): void => {
        const next = deviceSchema.safeParse({ kind, name: name.trim() }).data;
        setIsNameMissing(!next);
        if (next) phoneState.connect(next);
    };

    return (
        <>
            <GroupLabel>{t(`phone.through.${device.kind}`, { name: deviceName })}</GroupLabel>
            <TextField
                label={t('phone.deviceName')}
                placeholder={t('phone.deviceExample')}
                value={name}
                maxLength={MAX_NAME_LENGTH}
                error={isNameMissing && name.trim() === '' ? t('phone.nameMissing') : null}
                onChangeText={setName}
            />
            <ButtonRow
                buttons={KINDS.map((kind) => ({
                    kind: 'tonal',
                    label: t(`phone.connect.${kind}`),
                    onPress: () => handleConnect(kind),
                }))}
                buttonStyle={styles.button}
            />
            <SliderRow
                label={t('phone.volume')}
                value={volumeDb}
                range={VOLUME_RANGE}
                format={(value) => t('phone.decibels', { value: formatWhole(value) })}
                onSlide={handleVolume}
                onCommit={handleVolume}
            />
        </>
    );
};

const styles = StyleSheet.create({
    button: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: 8 },
});
