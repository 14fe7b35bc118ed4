import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { phoneState, simulatedAudio } from '../../services/simulator/browserPhone';
import { BottomSheet } from '../layout/BottomSheet';
import { ClockSection } from './ClockSection';
import { FaultSection } from './FaultSection';
import { OutputSection } from './OutputSection';
import { PhoneToast } from './PhoneToast';
import { ShadeSection } from './ShadeSection';
import { StandInSection } from './StandInSection';
import { useBrowserText } from './useBrowserText';

const handleClose = (): void => phoneState.set({ isPanelOpen: false });

export const PhonePanel = (): ReactElement => {
    const t = useBrowserText();
    const hasToast = useStore(simulatedAudio.surfaces, ({ toast }) => toast !== null);
    return (
        <BottomSheet title={t('phone.title')} onClose={handleClose} footer={hasToast && <PhoneToast />}>
            <ShadeSection onOpenApp={handleClose} />
            <OutputSection />
            <ClockSection />
            <FaultSection />
            <StandInSection />
        </BottomSheet>
    );
};
