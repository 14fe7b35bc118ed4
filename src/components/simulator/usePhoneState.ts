import { useStore } from 'zustand';

import { phoneState } from '../../services/simulator/browserPhone';
import type { PhoneStateValues } from '../../services/simulator/PhoneState';

export const usePhoneState = <Part>(select: (state: PhoneStateValues) => Part): Part =>
    useStore(phoneState.store, select);
