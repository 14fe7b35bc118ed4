import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { engineInUse } from '../../rules/settings';
import { useAudioStore } from '../../store/useAudioStore';
import { useSettingsStore } from '../../store/useSettingsStore';
import { joinFacts } from '../../utils/format';
import { ChoiceRow } from '../rows/ChoiceRow';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';

const ENGINE_CHOICES = ['auto', 'basic', 'full'] as const;

export const SoundSettingsGroup = (): ReactElement => {
    const { t } = useTranslation();
    const { engine, speaker_eq, change } = useSettingsStore();
    const usedEngine = useAudioStore((audio) => engineInUse(engine, audio));
    const isFullRefused = useAudioStore((audio) => audio.isFullEngineRefused);
    const engineName = joinFacts([
        engine === 'auto' && t('settings.engines.auto'),
        t(`settings.engines.${usedEngine}`),
    ]);
    return (
        <RowGroup label={t('settings.sound')}>
            <ChoiceRow
                icon="hardware-chip-outline"
                title={t('settings.engine')}
                subtitle={isFullRefused ? t('settings.engineRefused') : engineName}
                value={engine}
                choices={ENGINE_CHOICES.map((value) => ({
                    value,
                    title: t(`settings.engines.${value}`),
                    subtitle: t(`settings.engineHints.${value}`),
                }))}
                onChange={(value) => change({ engine: value })}
            />
            <SwitchRow
                icon="volume-medium-outline"
                title={t('settings.speakerEq')}
                subtitle={t('settings.speakerEqHint')}
                isOn={speaker_eq}
                onChange={(isOn) => change({ speaker_eq: isOn })}
            />
        </RowGroup>
    );
};
