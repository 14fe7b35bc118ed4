// The page's one simulated phone, tied to the real clock, storage and audio.
import { BROWSER_STRINGS } from '../../i18n/browser';
import type { AudioSession } from '../../types/audio';
import { utcOffsetMinutes } from '../../utils/time';
import { PhoneState } from './PhoneState';
import { LocalPlayer } from './player/LocalPlayer';
import type { TextStorage, WallClock } from './ports';
import { SimulatedAudioService } from './SimulatedAudioService';

const PLAYER_SESSION: AudioSession = { session_id: 1, package: 'browser', app_label: BROWSER_STRINGS.player.appName };

const clock: WallClock = {
    nowMs: () => Date.now(),
    utcOffsetMinutes,
    after: (delayMs, onDue) => {
        const timer = setTimeout(onDue, delayMs);
        return () => clearTimeout(timer);
    },
};

// Where a browser forbids storage, even naming `localStorage` throws, so it is looked up at each use.
const storage: TextStorage = {
    getItem: (key) => localStorage.getItem(key),
    setItem: (key, text) => localStorage.setItem(key, text),
    removeItem: (key) => localStorage.removeItem(key),
};

export const phoneState = new PhoneState(clock, storage);
export const localPlayer = new LocalPlayer(phoneState.state.volumeDb);
export const simulatedAudio = new SimulatedAudioService(phoneState, clock, storage, (command) =>
    localPlayer.applyEffect(command),
);

phoneState.store.subscribe(({ volumeDb, isPanelOpen }, before) => {
    localPlayer.setVolume(volumeDb);
    // Closing the panel is coming back to the app, which then reads permissions and purchases again.
    if (before.isPanelOpen && !isPanelOpen) document.dispatchEvent(new Event('visibilitychange'));
});
localPlayer.store.subscribe(({ isPlaying }) => phoneState.set({ playing: isPlaying ? PLAYER_SESSION : null }));
document.addEventListener('visibilitychange', () => phoneState.set({ isPageHidden: document.hidden }));
