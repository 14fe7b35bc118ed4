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
import { ButtonRow } from '../controls/ButtonRow';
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
    const handlers = { ready: dip, dipping: close, asking: () => answer(true), passed: close, failed: dip };
    const { title, text, next } = t(`earCheck.steps.${step}`, { returnObjects: true });
    const no = { kind: 'tonal', label: t('earCheck.no'), onPress: () => answer(false) } as const;
    const onward = { label: next, isDisabled: step === 'dipping', onPress: handlers[step] };
    return (
        <BottomSheet
            title={t('earCheck.title')}
            onClose={close}
            footer={<ButtonRow buttons={[step === 'asking' && no, onward]} />}
        >
            <View aria-live="polite" style={styles.statement}>
                {step !== 'failed' && <GlyphTile name={STEP_ICONS[step]} size={64} />}
                <AppText type="dialogTitle" isCentred>
                    {title}
                </AppText>
                <AppText isMuted isCentred>
                    {text}
                </AppText>
            </View>
            {step === 'failed' && <Remedies />}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    statement: { alignItems: 'center', gap: 8, padding: 8 },
});
