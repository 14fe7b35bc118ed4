import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/paperTheme';
import type { HeadphoneType } from '../../types/catalogue';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';

interface TypeFilterProps {
    type: HeadphoneType | null;
    onChange: (type: HeadphoneType | null) => void;
}

const CHOICES = [null, 'over-ear', 'in-ear', 'earbud'] as const;

export const TypeFilter = ({ type, onChange }: TypeFilterProps): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    return (
        <View role="radiogroup" aria-label={t('search.filter')} style={styles.filter}>
            {CHOICES.map((choice) => (
                <Touchable
                    key={choice ?? ''}
                    role="radio"
                    aria-checked={choice === type}
                    onPress={() => onChange(choice)}
                    style={styles.choice}
                >
                    <AppText type="rowTitle" isMuted={choice !== type}>
                        {t(choice ? `types.${choice}` : 'search.all')}
                    </AppText>
                    <View style={[styles.underline, choice === type && { backgroundColor: palette.accent }]} />
                </Touchable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    filter: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
    choice: { alignItems: 'center', justifyContent: 'center', gap: 4, paddingHorizontal: 10, paddingTop: 6 },
    underline: { alignSelf: 'stretch', height: 4, borderRadius: 2 },
});
