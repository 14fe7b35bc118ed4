import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../components/controls/Badge';
import { ConnectionGroup } from '../components/headphones/ConnectionGroup';
import { CorrectionCard } from '../components/headphones/CorrectionCard';
import { CorrectionGroup } from '../components/headphones/CorrectionGroup';
import { HeadphoneDeleteDialog } from '../components/headphones/HeadphoneDeleteDialog';
import { ListRow } from '../components/rows/ListRow';
import { PageFrame } from '../components/layout/PageFrame';
import { RenameField } from '../components/headphones/RenameField';
import { RowGroup } from '../components/rows/RowGroup';
import { UseNowStrip } from '../components/headphones/UseNowStrip';
import { useApplied } from '../hooks/status/useApplied';
import { useHeadphone } from '../hooks/useHeadphones';
import type { RootRoutes } from '../types/navigation';

export const HeadphoneDetailScreen = ({
    navigation,
    route,
}: NativeStackScreenProps<RootRoutes, 'HeadphoneDetail'>): ReactElement | null => {
    const { id } = route.params;
    const { t } = useTranslation();
    const headphone = useHeadphone(id);
    const isInUse = useApplied().headphoneId === id;
    const [isDeleting, setIsDeleting] = useState(false);

    const isDeleted = headphone === null;
    useEffect(() => {
        if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]);
    if (isDeleted) return null;

    return (
        <PageFrame
            title={t('detail.title')}
            onBack={navigation.goBack}
            trailing={isInUse && <Badge isFilled label={t('headphones.inUse')} />}
        >
            <UseNowStrip headphone={headphone} />
            <CorrectionCard headphone={headphone} />
            <CorrectionGroup headphone={headphone} />
            <RenameField key={headphone.label} headphone={headphone} />
            <ConnectionGroup headphone={headphone} />
            <RowGroup>
                <ListRow isDanger icon="trash-outline" title={t('detail.delete')} onPress={() => setIsDeleting(true)} />
            </RowGroup>
            {isDeleting && <HeadphoneDeleteDialog headphone={headphone} onClose={() => setIsDeleting(false)} />}
        </PageFrame>
    );
};
