import { useStore } from 'zustand';

import { handset } from '../../services/simulator/browserPhone';
import type { HandsetState } from '../../services/simulator/PhoneState';

export const useHandset = <Part>(select: (state: HandsetState) => Part): Part => useStore(handset.store, select);
