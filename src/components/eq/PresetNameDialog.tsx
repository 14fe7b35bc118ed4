import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaywall } from '../../hooks/usePaywall';
import { nameProblem } from '../../rules/names';
import { BUILT_IN_PRESETS, PRESET_NAME_LIMIT } from '../../rules/presets';
import { useEqStore } from '../../store/useEqStore';
import { Dialog } from '../layout/Dialog';
import { TextField } from '../controls/TextField';

interface PresetNameDialogProps {
    onClose: () => void;
}

export const PresetNameDialog = ({ onClose }: PresetNameDialogProps): ReactElement => {
    const { t } = useTranslation();
    const openPaywall = usePaywall();
    const presets = useEqStore((store) => store.presets);
    const savePreset = useEqStore((store) => store.savePreset);
    const [name, setName] = useState('');
    const [isChecked, setIsChecked] = useState(false);
    const problem = nameProblem(
        name,
        PRESET_NAME_LIMIT,
        [...BUILT_IN_PRESETS, ...presets].map((preset) => preset.name),
    );

    const handleSave = (): void => {
        if (problem) return setIsChecked(true);
        onClose();
        if (!savePreset(name)) openPaywall('presets');
    };

    return (
        <Dialog title={t('eq.savePreset')} confirmLabel={t('common.save')} onConfirm={handleSave} onClose={onClose}>
            <TextField
                autoFocus
                label={t('eq.presetName')}
                value={name}
                onChangeText={setName}
                onSubmitEditing={handleSave}
                error={isChecked && problem ? t(`names.${problem}`, { limit: PRESET_NAME_LIMIT }) : null}
            />
        </Dialog>
    );
};
