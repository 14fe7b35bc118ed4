import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { nameOfFile } from '../catalogue/import/nameOfFile';
import { AppText } from '../components/controls/AppText';
import { GlyphButton } from '../components/controls/GlyphButton';
import { PillButton } from '../components/controls/PillButton';
import { TextField } from '../components/controls/TextField';
import { CorrectionPreview } from '../components/graph/CorrectionPreview';
import { Card } from '../components/layout/Card';
import { PageFrame } from '../components/layout/PageFrame';
import { StatusStrip } from '../components/layout/StatusStrip';
import { ListRow } from '../components/rows/ListRow';
import { RowGroup } from '../components/rows/RowGroup';
import { useImportSource } from '../hooks/headphones/useImportSource';
import { usePickCorrection } from '../hooks/headphones/usePickCorrection';
import { useHeadphone } from '../hooks/useHeadphones';
import { refusalMessage } from '../i18n/refusalMessage';
import { HEADPHONE_NAME_LIMIT } from '../rules/library';
import { cutName, nameProblem, tidyName } from '../rules/names';
import type { RootRoutes } from '../types/navigation';
import { joinFacts } from '../utils/format';

const COUNTS = ['filters', 'points', 'switchedOff'] as const;

export const ImportCorrectionScreen = ({
    navigation,
    route,
}: NativeStackScreenProps<RootRoutes, 'ImportCorrection'>): ReactElement => {
    const { t } = useTranslation();
    const { target, name: searchedName } = route.params;
    const headphone = useHeadphone(target.kind === 'headphone' ? target.id : null);
    const pick = usePickCorrection(target);
    const { pasted, file, reading, setPasted, chooseFile, removeFile } = useImportSource();
    const accepted = reading && 'correction' in reading ? reading : null;
    const refusal = reading && 'refusal' in reading ? refusalMessage(reading.refusal) : null;

    const [typedName, setTypedName] = useState<string>();
    const suggestedName = nameOfFile(file?.name ?? '') || searchedName || t('import.defaultName');
    const name = typedName ?? cutName(suggestedName, HEADPHONE_NAME_LIMIT);
    const problem = nameProblem(name, HEADPHONE_NAME_LIMIT);

    return (
        <PageFrame
            title={t('import.title')}
            onBack={navigation.goBack}
            footer={
                accepted && (
                    <PillButton
                        label={t('common.save')}
                        isDisabled={problem !== null}
                        onPress={() => pick({ imported: { name: tidyName(name), ...accepted.correction } })}
                    />
                )
            }
        >
            <RowGroup>
                {file?.name ? (
                    <ListRow
                        icon="document-text-outline"
                        title={file.name}
                        trailing={<GlyphButton icon="close" label={t('import.removeFile')} onPress={removeFile} />}
                    />
                ) : null}
                <ListRow
                    icon="folder-open-outline"
                    title={t(file ? 'import.chooseAnother' : 'import.chooseFile')}
                    onPress={chooseFile}
                />
            </RowGroup>
            {file ? (
                refusal && (
                    <StatusStrip
                        isProblem
                        icon="alert-circle"
                        message={refusal}
                        action={{ label: t('import.pasteInstead'), onPress: removeFile }}
                    />
                )
            ) : (
                <TextField
                    multiline
                    autoCapitalize="none"
                    autoCorrect={false}
                    label={t('import.paste')}
                    placeholder={t('import.example')}
                    value={pasted}
                    onChangeText={setPasted}
                    error={refusal}
                />
            )}
            {!reading && (
                <AppText isMuted style={styles.intro}>
                    {t('import.intro')}
                </AppText>
            )}
            {accepted && (
                <>
                    <Card kind="feature">
                        <CorrectionPreview model={headphone?.model ?? null} correction={accepted.correction} />
                        <AppText type="caption" isMuted aria-live="polite" isCentred>
                            {joinFacts([
                                ...COUNTS.map(
                                    (kind) =>
                                        accepted.counts[kind] > 0 &&
                                        t(`import.${kind}`, { count: accepted.counts[kind] }),
                                ),
                                t('import.ownPreamp'),
                            ])}
                        </AppText>
                    </Card>
                    <TextField
                        label={t('import.name')}
                        value={name}
                        onChangeText={setTypedName}
                        error={problem && t(`names.${problem}`, { limit: HEADPHONE_NAME_LIMIT })}
                    />
                    {headphone?.imported && (
                        <StatusStrip
                            icon="swap-horizontal"
                            message={t('import.replaces', { name: headphone.imported.name })}
                        />
                    )}
                </>
            )}
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    intro: { paddingHorizontal: 4 },
});
