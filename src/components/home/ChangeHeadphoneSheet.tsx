import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeardHeadphone, useUnlockedHeadphones } from '../../hooks/useHeadphones';
import { useHeadphoneSearch } from '../../hooks/useHeadphoneSearch';
import { isLinkable } from '../../rules/routes';
import { useAudioStore } from '../../store/useAudioStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone } from '../../types/library';
import { PillButton } from '../controls/PillButton';
import { HeadphoneRow } from '../headphones/HeadphoneRow';
import { VersionList } from '../headphones/VersionList';
import { BottomSheet } from '../layout/BottomSheet';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

interface ChangeHeadphoneSheetProps {
    headphone: Headphone;
    onClose: () => void;
}

/** Another headphone for the present output, or another version of this one, in one tap. */
export const ChangeHeadphoneSheet = ({ headphone, onClose }: ChangeHeadphoneSheetProps): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const route = useAudioStore((store) => store.route);
    const openSearch = useHeadphoneSearch({ kind: 'output', output: route });
    const { id, label, model, imported } = headphone;
    const heard = useHeardHeadphone();
    const others = useUnlockedHeadphones().filter((other) => other !== heard);
    const { pick, setVersion } = useHeadphoneStore.getState();
    const closeAnd = (act: () => void): void => {
        onClose();
        act();
    };
    return (
        <BottomSheet
            title={label}
            onClose={onClose}
            footer={
                <PillButton
                    kind="tonal"
                    label={t('home.details')}
                    onPress={() => closeAnd(() => navigation.navigate('HeadphoneDetail', { id }))}
                />
            }
        >
            {isLinkable(route) && (
                <RowGroup label={t('home.useHere')}>
                    {others.map((other) => (
                        <HeadphoneRow key={other.id} headphone={other} onPress={() => closeAnd(() => pick(other.id))} />
                    ))}
                    <ListRow
                        icon="search"
                        iconSize={48}
                        title={t('home.another')}
                        onPress={() => closeAnd(openSearch)}
                    />
                </RowGroup>
            )}
            {/* A version would replace an import, which only the headphone's own page may do. */}
            {model && !imported && (
                <VersionList model={model} onChoose={(version) => closeAnd(() => setVersion(id, version))} />
            )}
        </BottomSheet>
    );
};
