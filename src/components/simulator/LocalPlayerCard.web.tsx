import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { localPlayer } from '../../services/simulator/browserPhone';
import { MAX_FILE_MB } from '../../services/simulator/player/LocalPlayer';
import { ButtonRow } from './ButtonRow';
import { pickAudioFile } from './pickAudioFile';
import { useBrowserText } from './useBrowserText';
import { Card } from '../layout/Card';
import { PillButton } from '../controls/PillButton';
import { RowText } from '../rows/RowText';
import { StatusStrip } from '../layout/StatusStrip';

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
