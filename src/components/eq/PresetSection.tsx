import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaywall } from '../../hooks/usePaywall';
import { allowedCurve } from '../../rules/eq';
import { BUILT_IN_PRESETS, canSavePreset, isPresetLocked } from '../../rules/presets';
import { useAccessStore } from '../../store/useAccessStore';
import { useEqStore } from '../../store/useEqStore';
import type { Preset } from '../../types/eq';
import { ChipGroup } from '../controls/ChipGroup';
import { ConfirmDialog } from '../layout/ConfirmDialog';
import { GroupLabel } from '../layout/GroupLabel';
import { PillButton } from '../controls/PillButton';
import { PresetChip } from './PresetChip';
import { PresetNameDialog } from './PresetNameDialog';

export const PresetSection = (): ReactElement => {
    const { t } = useTranslation();
    const openPaywall = usePaywall();
    const access = useAccessStore((store) => store.access);
    const saved = useEqStore((store) => store.presets);
    const selectedId = useEqStore((eq) => allowedCurve(eq, access).preset_id);
    const deletePreset = useEqStore((store) => store.deletePreset);
    const [isNaming, setIsNaming] = useState(false);
    const [doomed, setDoomed] = useState<Preset | null>(null);

    const renderGroup = (label: string, presets: Preset[]): ReactElement => (
        <>
            <GroupLabel>{label}</GroupLabel>
            <ChipGroup label={label}>
                {presets.map((preset) => (
                    <PresetChip
                        key={preset.id}
                        preset={preset}
                        isSelected={preset.id === selectedId}
                        isLocked={isPresetLocked(preset, saved, access)}
                        onDelete={setDoomed}
                    />
                ))}
            </ChipGroup>
        </>
    );

    return (
        <>
            {renderGroup(t('eq.presets'), BUILT_IN_PRESETS)}
            {saved.length > 0 && renderGroup(t('eq.ownPresets'), saved)}
            <PillButton
                kind="tonal"
                icon="bookmark-outline"
                label={t('eq.savePreset')}
                onPress={() => (canSavePreset(saved, access) ? setIsNaming(true) : openPaywall('presets'))}
            />
            {isNaming && <PresetNameDialog onClose={() => setIsNaming(false)} />}
            {doomed && (
                <ConfirmDialog
                    title={t('eq.deletePresetTitle')}
                    message={t('eq.deletePresetText', { name: doomed.name })}
                    onConfirm={() => deletePreset(doomed.id)}
                    onClose={() => setDoomed(null)}
                />
            )}
        </>
    );
};
