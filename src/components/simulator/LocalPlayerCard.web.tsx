import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { localPlayer } from '../../services/simulator/browserPhone';
import { MAX_FILE_MB } from '../../services/simulator/player/LocalPlayer';
import { usePalette } from '../../theme/paperTheme';
import { pickAudioFile } from './pickAudioFile';
import { useBrowserText } from './useBrowserText';
import { Card } from '../layout/Card';
import { GlyphButton } from '../controls/GlyphButton';
import { RowText } from '../rows/RowText';
import { StatusStrip } from '../layout/StatusStrip';

export const LocalPlayerCard = (): ReactElement => {
    const t = useBrowserText();
    const palette = usePalette();
    const { fileName, isPlaying, isLoading, problem } = useStore(localPlayer.store);
    return (
        <>
            <Card kind="rows">
                <View style={styles.player}>
                    <GlyphButton
                        icon={isPlaying ? 'pause-circle' : 'play-circle'}
                        size={44}
                        color={palette.accent}
                        label={t(isPlaying ? 'player.pause' : 'player.play')}
                        onPress={() => (isPlaying ? localPlayer.pause() : void localPlayer.play())}
                    />
                    <RowText
                        title={fileName ?? t('player.sample')}
                        subtitle={t(isLoading ? 'player.loading' : 'player.hint')}
                    />
                    {fileName !== null && (
                        <GlyphButton
                            icon="musical-notes-outline"
                            label={t('player.playSample')}
                            onPress={() => void localPlayer.playSample()}
                        />
                    )}
                    <GlyphButton
                        icon="folder-open-outline"
                        label={t('player.chooseFile')}
                        onPress={() => pickAudioFile((file) => void localPlayer.playFile(file))}
                    />
                </View>
            </Card>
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
        </>
    );
};

const styles = StyleSheet.create({
    player: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 8, paddingRight: 4, paddingVertical: 6 },
});
