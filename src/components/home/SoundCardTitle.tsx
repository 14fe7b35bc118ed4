import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApplied } from '../../hooks/status/useApplied';
import { useToneWords } from '../../hooks/status/useToneWords';
import { useAudioStore } from '../../store/useAudioStore';
import { RADIUS } from '../../theme/metrics';
import type { Headphone } from '../../types/library';
import { AppText } from '../controls/AppText';
import { GlyphTile } from '../controls/GlyphTile';
import { Touchable } from '../controls/Touchable';
import { ChangeHeadphoneSheet } from './ChangeHeadphoneSheet';
import { UnknownOutputSheet } from './UnknownOutputSheet';

interface SoundCardTitleProps {
    headphone: Headphone | null;
}

export const SoundCardTitle = ({ headphone }: SoundCardTitleProps): ReactElement => {
    const { t } = useTranslation();
    const toneWords = useToneWords(headphone);
    const isApplied = useApplied().headphoneId === (headphone?.id ?? null);
    const connection = useAudioStore((store) => store.connection);
    // The sheet is about one output, so it closes when another connects.
    const [openOn, setOpenOn] = useState<number | null>(null);
    const close = (): void => setOpenOn(null);
    const name = headphone?.label ?? t('home.unknownOutput');
    const effect = isApplied ? toneWords : t('home.notApplied');
    return (
        <>
            <Touchable
                aria-label={t('home.changeSpoken', { name, effect })}
                onPress={() => setOpenOn(connection)}
                style={styles.title}
            >
                <View style={styles.words}>
                    <AppText type="cardTitle" role="heading" aria-level={2}>
                        {name}
                    </AppText>
                    <AppText type="label" isMuted>
                        {effect}
                    </AppText>
                </View>
                <GlyphTile name="chevron-down" />
            </Touchable>
            {openOn === connection &&
                (headphone ? (
                    <ChangeHeadphoneSheet headphone={headphone} onClose={close} />
                ) : (
                    <UnknownOutputSheet onClose={close} />
                ))}
        </>
    );
};

const styles = StyleSheet.create({
    title: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginVertical: -6,
        paddingHorizontal: 4,
        borderRadius: RADIUS.tile,
    },
    words: { flex: 1 },
});
