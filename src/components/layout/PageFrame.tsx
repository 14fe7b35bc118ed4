import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePageEnd } from '../../hooks/usePageEnd';
import { GUTTER, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { AppText } from '../controls/AppText';
import { GlyphButton } from '../controls/GlyphButton';
import { StorageNotices } from './StorageNotices';

interface PageFrameProps {
    title?: string;
    children: ReactNode;
    /** Makes it a pushed page, with a smaller title. */
    onBack?: () => void;
    trailing?: ReactNode;
    /** The children bring their own scrolling list. */
    hasOwnList?: boolean;
    /** Stays in view, however the page is scrolled. */
    footer?: ReactNode;
}

export const PageFrame = ({ title, children, onBack, trailing, hasOwnList, footer }: PageFrameProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const paddingBottom = usePageEnd();
    return (
        <LinearGradient colors={[palette.page, palette.pageEnd]} style={styles.fill}>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
                <KeyboardAvoidingView behavior="padding" role="main" style={styles.fill}>
                    {title !== undefined && (
                        <View style={[styles.header, onBack && styles.pushedHeader]}>
                            {onBack && (
                                <GlyphButton
                                    icon="chevron-back"
                                    size={28}
                                    color={palette.text}
                                    label={t('common.back')}
                                    onPress={onBack}
                                />
                            )}
                            <AppText
                                type={onBack ? 'pageTitle' : 'screenTitle'}
                                role="heading"
                                aria-level={1}
                                maxFontSizeMultiplier={1.3}
                                style={styles.title}
                            >
                                {title}
                            </AppText>
                            {trailing}
                        </View>
                    )}
                    <StorageNotices />
                    {hasOwnList ? (
                        children
                    ) : (
                        <ScrollView
                            showsVerticalScrollIndicator={false}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
                        >
                            {children}
                        </ScrollView>
                    )}
                    {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
                </KeyboardAvoidingView>
            </SafeAreaView>
        </LinearGradient>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 4,
        minHeight: TOUCH_TARGET + 24,
        paddingLeft: 20,
        paddingRight: GUTTER,
        paddingVertical: 12,
    },
    pushedHeader: { paddingLeft: 4, flexWrap: 'nowrap' },
    title: { flexGrow: 1, flexShrink: 1 },
    content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER },
    footer: { paddingTop: 12, paddingHorizontal: GUTTER },
});
