import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddHeadphone } from '../../hooks/headphones/useAddHeadphone';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useUnlockedHeadphones } from '../../hooks/useHeadphones';
import { useHeadphoneSearch } from '../../hooks/useHeadphoneSearch';
import { usePaywall } from '../../hooks/usePaywall';
import { likeliestFirst } from '../../rules/headphones/owned';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { useUsageStore } from '../../store/useUsageStore';
import type { FoundModels } from '../../types/catalogue';
import type { Route } from '../../types/plan';
import { joinFacts } from '../../utils/format';
import { AppText } from '../controls/AppText';
import { BottomSheet } from '../layout/BottomSheet';
import { HeadphoneLimitStrip } from './HeadphoneLimitStrip';
import { HeadphoneRow } from './HeadphoneRow';
import { ModelRow } from './ModelRow';
import { ButtonRow } from '../controls/ButtonRow';
import { FoldedRowGroup } from '../rows/FoldedRowGroup';
import { RowGroup } from '../rows/RowGroup';
import { Waiting } from '../layout/Waiting';

interface MatchSheetProps {
    route: Route;
    onClose: () => void;
    /** Another screen is opening, with the question still unanswered. */
    onLeave?: () => void;
    onNotNow?: () => void;
}

const NOTHING_FOUND: FoundModels = { models: [], isMatch: false };
const FIRST_OWN_ROWS = 3;

/** Asks which headphones are on an output. */
export const MatchSheet = ({ route, onClose, onLeave, onNotNow }: MatchSheetProps): ReactElement => {
    const { t } = useTranslation();
    const openSearch = useHeadphoneSearch({ kind: 'output', output: route });
    const addHeadphone = useAddHeadphone(route);
    const openPaywall = usePaywall();
    const pick = useHeadphoneStore((store) => store.pick);
    const headphones = useHeadphoneStore((store) => store.headphones);
    const usage = useUsageStore();
    const unlocked = useUnlockedHeadphones();
    const { value: catalogue } = useCatalogue();
    const found = useMemo(
        () => (catalogue && route.name ? catalogue.matchDevice(route.name) : NOTHING_FOUND),
        [catalogue, route.name],
    );
    // What the name matches orders the user's own rows too, which must not move under a finger.
    const isMatching = catalogue === undefined && route.name !== null;

    const handleOwn = (id: string): void => {
        if (pick(id, route)) return onClose();
        onLeave?.();
        openPaywall('headphones');
    };
    const handleModel = (id: string): void => {
        const model = catalogue?.model(id);
        if (model && addHeadphone({ model }) !== null) onClose();
        else onLeave?.();
    };
    const handleSearch = (): void => {
        onLeave?.();
        openSearch();
    };
    const notNow = onNotNow && ({ kind: 'tonal', label: t('match.notNow'), onPress: onNotNow } as const);
    const search = { icon: 'search', label: t('match.search'), onPress: handleSearch } as const;

    return (
        <BottomSheet
            title={t(route.kind === 'bluetooth' ? 'match.wireless' : 'match.port')}
            onClose={onClose}
            footer={<ButtonRow buttons={[notNow, search]} />}
        >
            <AppText type="rowTitle" isCentred>
                {joinFacts([route.name, t(`links.${route.kind}`)])}
            </AppText>
            <HeadphoneLimitStrip />
            {isMatching && <Waiting label={t('search.loading')} />}
            {!isMatching && headphones.length > 0 && (
                <FoldedRowGroup label={t('match.own')} shownCount={FIRST_OWN_ROWS}>
                    {likeliestFirst(headphones, usage, route, found).map((headphone) => (
                        <HeadphoneRow
                            key={headphone.id}
                            headphone={headphone}
                            isLocked={!unlocked.includes(headphone)}
                            onPress={handleOwn}
                        />
                    ))}
                </FoldedRowGroup>
            )}
            {!isMatching && !found.isMatch && (
                <AppText isMuted isCentred>
                    {t(found.models.length > 0 ? 'match.onlyNear' : 'match.none')}
                </AppText>
            )}
            {found.models.length > 0 && (
                <RowGroup label={t(found.isMatch ? 'match.suggested' : 'search.different')}>
                    {found.models.map((model) => (
                        <ModelRow key={model.id} model={model} onPick={handleModel} />
                    ))}
                </RowGroup>
            )}
            {onNotNow && (
                <AppText type="caption" isMuted isCentred>
                    {t('match.asking')}
                </AppText>
            )}
        </BottomSheet>
    );
};
