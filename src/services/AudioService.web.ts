import type { AudioService } from '../types/audio';
import { simulatedAudio } from './browser/browserPhone';

export const audioService: AudioService = simulatedAudio;
