import { spawnSync } from 'node:child_process';

/** Offline, since an export needs nothing from Expo's servers. */
export const exportWithExpo = (platform: 'web' | 'android', folder: string): void => {
    // Hermes's compiler has no build for Arm Linux.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    const { status } = spawnSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'export', '--platform', platform, '--output-dir', folder, ...bytecode],
        { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    if (status !== 0) throw new Error(`The ${platform} export failed. Expo's output above says why.`);
};
