import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { simulatedAudio } from '../../services/simulator/browserPhone';
import { Card } from '../layout/Card';
import { ListRow } from '../rows/ListRow';
import { PillButton } from '../controls/PillButton';
import { SwitchRow } from '../rows/SwitchRow';
import { useBrowserText } from './useBrowserText';

interface ShadeSectionProps {
    onOpenApp: () => void;
}

/** What Android's notification shade would hold. */
export const ShadeSection = ({ onOpenApp }: ShadeSectionProps): ReactElement => {
    const t = useBrowserText();
    const { status, question, isTileOn, tileLabel } = useStore(simulatedAudio.surfaces);
    return (
        <Card kind="rows">
            <SwitchRow
                icon="grid-outline"
                title={t('phone.tile')}
                subtitle={tileLabel ?? undefined}
                isOn={isTileOn}
                onChange={(isOn) => void simulatedAudio.setEnabled(isOn)}
            />
            {status && (
                <View role="group" aria-label={t('phone.statusNotice')}>
                    <ListRow
                        icon="notifications-outline"
                        title={status.title}
                        subtitle={status.text}
                        trailing={
                            <PillButton
                                kind="tonal"
                                label={status.offAction}
                                onPress={() => void simulatedAudio.setEnabled(false)}
                            />
                        }
                    />
                </View>
            )}
            {question && (
                <View role="group" aria-label={t('phone.questionNotice')}>
                    <ListRow
                        icon="help-circle-outline"
                        title={question.title}
                        subtitle={question.text}
                        onPress={onOpenApp}
                    />
                </View>
            )}
            {!status && !question && <ListRow icon="notifications-off-outline" title={t('phone.noNotices')} />}
        </Card>
    );
};
