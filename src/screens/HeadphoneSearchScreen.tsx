import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cleanDeviceName } from '../catalogue/matching/deviceName';
import { GroupLabel } from '../components/layout/GroupLabel';
import { ModelRow } from '../components/headphones/ModelRow';
import { PageFrame } from '../components/layout/PageFrame';
import { PillButton } from '../components/controls/PillButton';
import { SearchBar } from '../components/controls/SearchBar';
import { StatusStrip } from '../components/layout/StatusStrip';
import { TypeFilter } from '../components/headphones/TypeFilter';
import { Waiting } from '../components/layout/Waiting';
import { WaysOutCard } from '../components/headphones/WaysOutCard';
import { useCatalogue } from '../hooks/useCatalogue';
import { useDebounced } from '../hooks/useDebounced';
import { usePageEnd } from '../hooks/usePageEnd';
import { usePickCorrection } from '../hooks/headphones/usePickCorrection';
import { useStableCallback } from '../hooks/useStableCallback';
import { GUTTER } from '../theme/metrics';
import type { HeadphoneType, ModelSummary } from '../types/catalogue';
import type { PickTarget } from '../types/library';
import type { RootRoutes } from '../types/navigation';

const DEBOUNCE_MS = 200;
const RESULT_LIMIT = 500;
const POPULAR_LIMIT = 60;

// The name of a jack or a dongle says nothing about the headphones on it.
const startingText = (target: PickTarget): string =>
    target.kind === 'output' && target.output.kind === 'bluetooth' ? cleanDeviceName(target.output.name ?? '') : '';

export const HeadphoneSearchScreen = ({
    navigation,
    route,
}: NativeStackScreenProps<RootRoutes, 'HeadphoneSearch'>): ReactElement => {
    const { t } = useTranslation();
    const { target } = route.params;
    const pick = usePickCorrection(target);
    const paddingBottom = usePageEnd();
    const { value: catalogue, retry } = useCatalogue();
    const [text, setText] = useState(() => startingText(target));
    const [type, setType] = useState<HeadphoneType | null>(null);
    const query = useDebounced(text, DEBOUNCE_MS).trim();
    const found = useMemo(
        () => catalogue?.search(query, type, query === '' ? POPULAR_LIMIT : RESULT_LIMIT),
        [catalogue, query, type],
    );

    const list = useRef<FlashListRef<ModelSummary>>(null);
    // A new search starts at its best match.
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [found]);

    const handlePick = useStableCallback((id: string): void => {
        const model = catalogue?.model(id);
        if (model) pick({ model });
    });

    // The name is what the field holds now, which the list may not have caught up with.
    const name = text.trim() || query;
    const handleImport = (): void => navigation.navigate('ImportCorrection', { target, name });
    const waysOut = (title: string): ReactElement => (
        <WaysOutCard title={title} onImport={handleImport} onUseFlat={() => pick({ flatName: name })} />
    );

    return (
        <PageFrame hasOwnList title={t('search.title')} onBack={navigation.goBack}>
            <View style={styles.controls}>
                <SearchBar text={text} onChange={setText} />
                <TypeFilter type={type} onChange={setType} />
                {catalogue?.isStarter && (
                    <StatusStrip
                        icon="information-circle"
                        message={t('search.starter', { models: catalogue.names.length })}
                    />
                )}
                {catalogue === undefined && <Waiting label={t('search.loading')} />}
                {catalogue === null && (
                    <StatusStrip
                        isProblem
                        icon="warning"
                        message={t('search.failed')}
                        action={{ label: t('common.retry'), onPress: retry }}
                    />
                )}
            </View>
            {found && (
                <FlashList
                    ref={list}
                    maintainVisibleContentPosition={{ disabled: true }}
                    data={found.models}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => <ModelRow model={item} onPick={handlePick} />}
                    ListHeaderComponent={
                        <View style={styles.controls}>
                            {query === '' && (
                                <>
                                    <PillButton
                                        kind="tonal"
                                        icon="download-outline"
                                        label={t('import.title')}
                                        onPress={handleImport}
                                    />
                                    <GroupLabel>{t('search.popular')}</GroupLabel>
                                </>
                            )}
                            {!found.isMatch && waysOut(t('search.noMatch', { query }))}
                            {!found.isMatch && found.models.length > 0 && (
                                <GroupLabel>{t('search.different')}</GroupLabel>
                            )}
                            {found.isMatch && found.isOtherType && type && (
                                <StatusStrip
                                    icon="information-circle"
                                    message={t('search.otherType', { type: t(`types.${type}`) })}
                                />
                            )}
                        </View>
                    }
                    ListFooterComponent={found.isMatch && query !== '' ? waysOut(t('search.notListed')) : null}
                    ListFooterComponentStyle={styles.footer}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ paddingBottom }}
                />
            )}
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    controls: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 4 },
    footer: { paddingHorizontal: GUTTER, paddingTop: 12 },
});
