import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../components/controls/Badge';
import { ConnectionGroup } from '../components/headphones/ConnectionGroup';
import { CorrectionCard } from '../components/headphones/CorrectionCard';
import { HeadphoneDeleteDialog } from '../components/headphones/HeadphoneDeleteDialog';
import { ListRow } from '../components/rows/ListRow';
import { PageFrame } from '../components/layout/PageFrame';
import { PillButton } from '../components/controls/PillButton';
import { RenameField } from '../components/headphones/RenameField';
import { RowGroup } from '../components/rows/RowGroup';
import { StatusStrip } from '../components/layout/StatusStrip';
import { useHeadphone, useUnlockedHeadphones } from '../hooks/useHeadphones';
import { usePaywall } from '../hooks/usePaywall';
import { isHeadphoneRoute } from '../rules/routes';
import { useAudioStore } from '../store/useAudioStore';
import { useHeadphoneStore } from '../store/useHeadphoneStore';
import { usePlayingStore } from '../store/usePlayingStore';
import type { RootRoutes } from '../types/navigation';

export const HeadphoneDetailScreen = ({
    navigation,
    route,
}: NativeStackScreenProps<RootRoutes, 'HeadphoneDetail'>): ReactElement | null => {
    const { id } = route.params;
    const { t } = useTranslation();
    const openPaywall = usePaywall();
    const headphone = useHeadphone(id);
    const unlocked = useUnlockedHeadphones();
    const pick = useHeadphoneStore((store) => store.pick);
    const isInUse = usePlayingStore(({ headphoneId }) => headphoneId === id);
    const isOnHeadphones = useAudioStore((audio) => isHeadphoneRoute(audio.route));
    const [isDeleting, setIsDeleting] = useState(false);

    const isDeleted = headphone === null;
    useEffect(() => {
        if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]);
    if (isDeleted) return null;

    const renderUse = (): ReactElement | null => {
        if (!unlocked.includes(headphone)) {
            const action = { label: t('common.unlock'), onPress: () => openPaywall('headphones') };
            return <StatusStrip icon="lock-closed" message={t('detail.locked')} action={action} />;
        }
        if (isInUse) return null;
        if (!isOnHeadphones) return <StatusStrip icon="volume-medium" message={t('detail.onSpeaker')} />;
        return <PillButton icon="play" label={t('detail.use')} onPress={() => pick(id)} />;
    };

    return (
        <PageFrame
            title={t('detail.title')}
            onBack={navigation.goBack}
            trailing={isInUse && <Badge isFilled label={t('headphones.inUse')} />}
        >
            {renderUse()}
            <CorrectionCard title={headphone.model?.name ?? t('headphones.flat')} headphone={headphone} />
            <RenameField key={headphone.label} headphone={headphone} />
            <ConnectionGroup headphone={headphone} />
            <RowGroup>
                <ListRow isDanger icon="trash-outline" title={t('detail.delete')} onPress={() => setIsDeleting(true)} />
            </RowGroup>
            {isDeleting && <HeadphoneDeleteDialog headphone={headphone} onClose={() => setIsDeleting(false)} />}
        </PageFrame>
    );
};
