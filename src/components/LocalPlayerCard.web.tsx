import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { localPlayer } from '../services/browser/browserPhone';
import { MAX_FILE_MB } from '../services/browser/player/LocalPlayer';
import { ButtonRow } from './browser/ButtonRow';
import { pickAudioFile } from './browser/pickAudioFile';
import { useBrowserText } from './browser/useBrowserText';
import { Card } from './Card';
import { PillButton } from './PillButton';
import { RowText } from './RowText';
import { StatusStrip } from './StatusStrip';

export const LocalPlayerCard = (): ReactElement => {
    const t = useBrowserText();
    const { fileName, isPlaying, isLoading, problem } = useStore(localPlayer.store);
    return (
        <Card>
            <View style={styles.track}>
                <RowText
                    title={fileName ?? t('player.sample')}
                    subtitle={t(isLoading ? 'player.loading' : 'player.hint')}
                />
            </View>
            <ButtonRow>
                <PillButton
                    icon={isPlaying ? 'pause' : 'play'}
                    label={t(isPlaying ? 'player.pause' : 'player.play')}
                    onPress={() => (isPlaying ? localPlayer.pause() : void localPlayer.play())}
                    style={styles.button}
                />
                <PillButton
                    kind="tonal"
                    icon="folder-open-outline"
                    label={t('player.chooseFile')}
                    onPress={() => pickAudioFile((file) => void localPlayer.playFile(file))}
                    style={styles.button}
                />
                {fileName !== null && (
                    <PillButton
                        kind="tonal"
                        icon="musical-notes-outline"
                        label={t('player.playSample')}
                        onPress={() => void localPlayer.playSample()}
                        style={styles.button}
                    />
                )}
            </ButtonRow>
            {problem && (
                <StatusStrip
                    isProblem
                    icon="alert-circle-outline"
                    message={
                        problem.kind === 'noAudio'
                            ? t('player.noAudio')
                            : t(`player.${problem.kind}`, { fileName: problem.fileName, limitMb: MAX_FILE_MB })
                    }
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    track: { flexDirection: 'row' },
    button: { flexGrow: 1 },
});
