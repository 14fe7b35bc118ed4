import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { engineInUse } from '../../rules/settings';
import { remediesOf } from '../../rules/status/earCheck';
import type { Remedy } from '../../rules/status/earCheck';
import { useAudioStore } from '../../store/useAudioStore';
import { useEarCheckStore } from '../../store/useEarCheckStore';
import type { EarCheckStep } from '../../store/useEarCheckStore';
import { useSettingsStore } from '../../store/useSettingsStore';
import { AppText } from '../controls/AppText';
import type { GlyphName } from '../controls/Glyph';
import { GlyphTile } from '../controls/GlyphTile';
import { PillButton } from '../controls/PillButton';
import { BottomSheet } from '../layout/BottomSheet';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { CompatModeRow } from './CompatModeRow';

interface EarCheckSheetProps {
    step: EarCheckStep;
}

const STEP_ICONS: Record<Exclude<EarCheckStep, 'failed'>, GlyphName> = {
    ready: 'ear-outline',
    dipping: 'volume-low',
    asking: 'help',
    passed: 'checkmark',
};

const REMEDY_ICONS: Record<Remedy, GlyphName> = {
    basicEngine: 'hardware-chip-outline',
    otherEffects: 'options-outline',
    offload: 'bluetooth',
};

const Remedies = (): ReactElement => {
    const { t } = useTranslation();
    const audio = useAudioStore();
    const engine = useSettingsStore((store) => engineInUse(store.engine, audio));
    return (
        <RowGroup>
            <CompatModeRow hint={t(audio.isCompatMode ? 'earCheck.compatOff' : 'earCheck.compatOn')} />
            {remediesOf(engine, audio.route.kind).map((remedy) => (
                <ListRow
                    key={remedy}
                    icon={REMEDY_ICONS[remedy]}
                    {...t(`earCheck.remedies.${remedy}`, { returnObjects: true })}
                />
            ))}
        </RowGroup>
    );
};

export const EarCheckSheet = ({ step }: EarCheckSheetProps): ReactElement => {
    const { t } = useTranslation();
    const { dip, answer, close } = useEarCheckStore.getState();
    const handleNext = {
        ready: dip,
        dipping: close,
        asking: () => answer(true),
        passed: close,
        failed: dip,
    }[step];
    const { title, text, next } = t(`earCheck.steps.${step}`, { returnObjects: true });
    return (
        <BottomSheet
            title={t('earCheck.title')}
            onClose={close}
            footer={
                <>
                    {step === 'asking' && (
                        <PillButton
                            kind="tonal"
                            label={t('earCheck.no')}
                            onPress={() => answer(false)}
                            style={styles.action}
                        />
                    )}
                    <PillButton
                        label={next}
                        isDisabled={step === 'dipping'}
                        onPress={handleNext}
                        style={styles.action}
                    />
                </>
            }
        >
            <View aria-live="polite" style={styles.statement}>
                {step !== 'failed' && <GlyphTile name={STEP_ICONS[step]} size={64} />}
                <AppText type="dialogTitle" style={styles.centred}>
                    {title}
                </AppText>
                <AppText isMuted style={styles.centred}>
                    {text}
                </AppText>
            </View>
            {step === 'failed' && <Remedies />}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    statement: { alignItems: 'center', gap: 8, padding: 8 },
    centred: { textAlign: 'center' },
    action: { flex: 1 },
});
