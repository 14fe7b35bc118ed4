import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalogue } from '../../hooks/useCatalogue';
import { useHeadphoneSearch } from '../../hooks/useHeadphoneSearch';
import { usePaywall } from '../../hooks/usePaywall';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Route } from '../../types/plan';
import type { Headphone } from '../../types/library';
import { joinFacts } from '../../utils/format';
import { AppText } from '../controls/AppText';
import { BottomSheet } from '../layout/BottomSheet';
import { HeadphoneRow } from './HeadphoneRow';
import { ModelRow } from './ModelRow';
import { PillButton } from '../controls/PillButton';
import { RowGroup } from '../rows/RowGroup';
import { Waiting } from '../layout/Waiting';

interface MatchSheetProps {
    route: Route;
    ownHeadphones: Headphone[];
    onClose: () => void;
    /** Another screen is opening, with the question still unanswered. */
    onLeave?: () => void;
    onNotNow?: () => void;
}

/** Asks which headphones are on the present output. */
export const MatchSheet = ({ route, ownHeadphones, onClose, onLeave, onNotNow }: MatchSheetProps): ReactElement => {
    const { t } = useTranslation();
    const openSearch = useHeadphoneSearch({ kind: 'output', output: route });
    const openPaywall = usePaywall();
    const pick = useHeadphoneStore((store) => store.pick);
    const add = useHeadphoneStore((store) => store.add);
    const { value: catalogue } = useCatalogue();
    const suggestions = useMemo(
        () => (catalogue && route.name ? catalogue.suggest(route.name) : []),
        [catalogue, route.name],
    );

    const handleOwn = (id: string): void => {
        pick(id, route);
        onClose();
    };
    const handleModel = (id: string): void => {
        const model = catalogue?.model(id);
        if (model && add(model.name, model, { output: route }) !== null) return onClose();
        onLeave?.();
        openPaywall('headphones');
    };
    const handleSearch = (): void => {
        onLeave?.();
        openSearch();
    };

    return (
        <BottomSheet
            title={t(route.kind === 'bluetooth' ? 'match.wireless' : 'match.port')}
            onClose={onClose}
            footer={
                <>
                    {onNotNow && (
                        <PillButton kind="tonal" label={t('match.notNow')} onPress={onNotNow} style={styles.action} />
                    )}
                    <PillButton icon="search" label={t('match.search')} onPress={handleSearch} style={styles.action} />
                </>
            }
        >
            <AppText type="rowTitle" style={styles.centred}>
                {joinFacts([route.name, t(`links.${route.kind}`)])}
            </AppText>
            {ownHeadphones.length > 0 && (
                <RowGroup label={t('match.own')}>
                    {ownHeadphones.map((headphone) => (
                        <HeadphoneRow key={headphone.id} headphone={headphone} onPress={handleOwn} />
                    ))}
                </RowGroup>
            )}
            {suggestions.length > 0 && (
                <RowGroup label={t('match.suggested')}>
                    {suggestions.map((model) => (
                        <ModelRow key={model.id} model={model} onPick={handleModel} />
                    ))}
                </RowGroup>
            )}
            {catalogue === undefined && <Waiting label={t('search.loading')} />}
            {catalogue !== undefined && suggestions.length === 0 && (
                <AppText isMuted style={styles.centred}>
                    {t('match.none')}
                </AppText>
            )}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    centred: { textAlign: 'center' },
    action: { flex: 1 },
});
