import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePaywall } from '../../hooks/usePaywall';
import { useEqStore } from '../../store/useEqStore';
import type { Preset } from '../../types/eq';
import { Chip } from '../controls/Chip';
import { GlyphButton } from '../controls/GlyphButton';

interface PresetChipProps {
    preset: Preset;
    isSelected: boolean;
    isLocked: boolean;
    onDelete: (preset: Preset) => void;
}

const ChipWithDelete = ({ preset, isSelected, isLocked, onDelete }: PresetChipProps): ReactElement => {
    const { t } = useTranslation();
    const openPaywall = usePaywall();
    const handlePress = (): void => {
        if (!useEqStore.getState().choosePreset(preset)) openPaywall('presets');
    };
    return (
        <View style={styles.pair}>
            <Chip
                label={preset.builtin ? t(`presets.${preset.id}`, preset.name) : preset.name}
                isSelected={isSelected}
                isLocked={isLocked}
                onPress={handlePress}
            />
            {!preset.builtin && (
                <GlyphButton
                    icon="trash-outline"
                    size={18}
                    label={t('eq.deletePreset', { name: preset.name })}
                    onPress={() => onDelete(preset)}
                />
            )}
        </View>
    );
};

export const PresetChip = memo(ChipWithDelete);

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
