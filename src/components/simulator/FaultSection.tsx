import type { ReactElement } from 'react';

import { phoneState } from '../../services/simulator/browserPhone';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';
import { useBrowserText } from './useBrowserText';
import { usePhoneState } from './usePhoneState';

const PERMISSIONS = ['bluetooth', 'notifications'] as const;
const QUIRKS = [
    'isRecent',
    'refusesGlobalEffect',
    'isPlayerUnannounced',
    'hasOtherEqualizer',
    'lacksEffect',
    'ignoresEffect',
    'blocksService',
    'isOffline',
] as const;

export const FaultSection = (): ReactElement => {
    const t = useBrowserText();
    const phone = usePhoneState((state) => state);
    return (
        <RowGroup label={t('phone.faults')}>
            {PERMISSIONS.map((name) => (
                <SwitchRow
                    key={name}
                    title={t(`phone.refuse.${name}`)}
                    isOn={phone[name] === 'refused'}
                    onChange={(isRefused) => phoneState.refusePermission(name, isRefused)}
                />
            ))}
            {QUIRKS.map((quirk) => (
                <SwitchRow
                    key={quirk}
                    title={t(`phone.quirk.${quirk}`)}
                    isOn={phone[quirk]}
                    onChange={(isOn) => phoneState.set({ [quirk]: isOn })}
                />
            ))}
        </RowGroup>
    );
};
