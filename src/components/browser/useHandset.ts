import { useStore } from 'zustand';

import { handset } from '../../services/browser/browserPhone';
import type { HandsetState } from '../../services/browser/Handset';

export const useHandset = <Part>(select: (state: HandsetState) => Part): Part => useStore(handset.store, select);
