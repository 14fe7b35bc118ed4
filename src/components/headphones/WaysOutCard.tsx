import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../controls/AppText';
import { PillButton } from '../controls/PillButton';
import { Card } from '../layout/Card';

interface WaysOutCardProps {
    title: string;
    onImport: () => void;
    onUseFlat: () => void;
}

/** What to do about headphones that the catalogue lacks. */
export const WaysOutCard = ({ title, onImport, onUseFlat }: WaysOutCardProps): ReactElement => {
    const { t } = useTranslation();
    return (
        <Card>
            <View style={styles.words}>
                <AppText type="rowTitle" role="heading" aria-level={2} aria-live="polite">
                    {title}
                </AppText>
                <AppText type="caption" isMuted>
                    {t('search.waysOut')}
                </AppText>
            </View>
            <View style={styles.actions}>
                <PillButton kind="tonal" label={t('import.title')} onPress={onImport} style={styles.action} />
                <PillButton kind="tonal" label={t('search.useFlat')} onPress={onUseFlat} style={styles.action} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    words: { gap: 2 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    action: { flexGrow: 1 },
});
