import type { AudioService } from '../types/audio';
import { simulatedAudio } from './simulator/browserPhone';

export const audioService: AudioService = simulatedAudio;
