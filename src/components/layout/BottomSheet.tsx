import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider, Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from '../controls/AppText';
import { GlyphButton } from '../controls/GlyphButton';
import { Overlay } from './Overlay';

interface BottomSheetProps {
    title: string;
    onClose: () => void;
    children: ReactNode;
    /** Stays in view while the rest scrolls. */
    footer?: ReactNode;
}

/** Paper has no sheet, so this is one on its surface. */
export const BottomSheet = ({ title, onClose, children, footer }: BottomSheetProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const { bottom } = useSafeAreaInsets();
    return (
        <Overlay label={title} onClose={onClose}>
            {/* No button, so that it takes no focus. */}
            <View onStartShouldSetResponder={() => true} onResponderRelease={onClose} style={StyleSheet.absoluteFill} />
            <Surface
                elevation={0}
                style={[
                    styles.sheet,
                    { backgroundColor: palette.page, borderColor: palette.outline, paddingBottom: bottom },
                ]}
            >
                <View style={[styles.handle, { backgroundColor: palette.tintOutline }]} />
                <View style={styles.header}>
                    <AppText type="cardTitle" role="heading" aria-level={2} numberOfLines={3} style={styles.title}>
                        {title}
                    </AppText>
                    <GlyphButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
                <Divider />
                <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                    {children}
                </ScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
            </Surface>
        </Overlay>
    );
};

const styles = StyleSheet.create({
    sheet: {
        width: '100%',
        maxWidth: 480,
        maxHeight: '85%',
        borderWidth: 1,
        borderBottomWidth: 0,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    handle: { alignSelf: 'center', width: 36, height: 4, marginTop: 12, borderRadius: 2 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: TOUCH_TARGET + 12,
        paddingRight: 12,
        paddingVertical: 6,
    },
    title: { flex: 1, textAlign: 'center' },
    content: { padding: GUTTER, gap: 12 },
    footer: { padding: GUTTER, paddingTop: 8 },
});
