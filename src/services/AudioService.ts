import { systemAudio } from 'system-audio';
import type { AudioService, AudioSnapshot, PlanCause } from '../types/audio';
import type { Plan } from '../types/plan';
import type { Sound } from '../types/sound';

class AndroidAudioService implements AudioService {
    read = async (): Promise<AudioSnapshot> => JSON.parse(await systemAudio.read());

    subscribe = (onChange: (snapshot: AudioSnapshot) => void): (() => void) => {
        const subscription = systemAudio.addListener('onSnapshot', ({ json }) => onChange(JSON.parse(json)));
        return () => subscription.remove();
    };

    sendPlan = (plan: Plan, cause: PlanCause): Promise<void> => systemAudio.sendPlan(JSON.stringify(plan), cause);

    setEnabled = (isEnabled: boolean): Promise<void> => systemAudio.setEnabled(isEnabled);

    setCompatMode = (isOn: boolean): Promise<void> => systemAudio.setCompatMode(isOn);

    compare = (sound: Sound | null): Promise<void> => systemAudio.compare(sound && JSON.stringify(sound));

    dip = (): Promise<void> => systemAudio.dip();

    clearPendingRoute = (): Promise<void> => systemAudio.clearPendingRoute();

    erase = (): Promise<void> => systemAudio.erase();
}

export const audioService: AudioService = new AndroidAudioService();
