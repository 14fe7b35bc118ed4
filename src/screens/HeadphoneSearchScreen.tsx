import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/layout/EmptyState';
import { ModelRow } from '../components/headphones/ModelRow';
import { PageFrame } from '../components/layout/PageFrame';
import { PillButton } from '../components/controls/PillButton';
import { SearchBar } from '../components/controls/SearchBar';
import { StatusStrip } from '../components/layout/StatusStrip';
import { TypeFilter } from '../components/headphones/TypeFilter';
import { Waiting } from '../components/layout/Waiting';
import { useCatalogue } from '../hooks/useCatalogue';
import { useDebounced } from '../hooks/useDebounced';
import { usePageEnd } from '../hooks/usePageEnd';
import { usePickCorrection } from '../hooks/headphones/usePickCorrection';
import { useStableCallback } from '../hooks/useStableCallback';
import { GUTTER } from '../theme/metrics';
import type { HeadphoneType, ModelSummary } from '../types/catalogue';
import type { RootRoutes } from '../types/navigation';

const DEBOUNCE_MS = 200;
const RESULT_LIMIT = 500;

export const HeadphoneSearchScreen = ({
    navigation,
    route,
}: NativeStackScreenProps<RootRoutes, 'HeadphoneSearch'>): ReactElement => {
    const { t } = useTranslation();
    const pick = usePickCorrection(route.params.target);
    const paddingBottom = usePageEnd();
    const { value: catalogue, retry } = useCatalogue();
    const [text, setText] = useState('');
    const [type, setType] = useState<HeadphoneType | null>(null);
    const query = useDebounced(text, DEBOUNCE_MS).trim();
    const results = useMemo(() => catalogue?.search(query, type, RESULT_LIMIT).models, [catalogue, query, type]);

    const list = useRef<FlashListRef<ModelSummary>>(null);
    // A new search starts at its best match.
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [results]);

    const handlePick = useStableCallback((id: string): void => {
        const model = catalogue?.model(id);
        if (model) pick({ model });
    });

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
            {results?.length === 0 ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.controls, { paddingBottom }]}
                >
                    <EmptyState icon="search-outline" title={t('search.noResults')} text={t('search.noResultsHint')}>
                        <PillButton
                            label={t('search.useFlat')}
                            onPress={() => pick({ flatName: query || t('search.unnamed') })}
                        />
                    </EmptyState>
                </ScrollView>
            ) : (
                <FlashList
                    ref={list}
                    maintainVisibleContentPosition={{ disabled: true }}
                    data={results}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => <ModelRow model={item} onPick={handlePick} />}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ paddingBottom }}
                />
            )}
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    controls: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 4 },
});
