import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/layout/EmptyState';
import { PageFrame } from '../components/layout/PageFrame';
import { PillButton } from '../components/controls/PillButton';
import { useStorageStore } from '../store/persistence/useStorageStore';

interface UnusableDataScreenProps {
    onRetry: () => void;
}

/** In place of the whole app, since any edit made now could not be kept. */
export const UnusableDataScreen = ({ onRetry }: UnusableDataScreenProps): ReactElement => {
    const { t } = useTranslation();
    const isNewer = useStorageStore(({ status }) => status === 'newer');
    return (
        <PageFrame title={t('common.appName')}>
            {isNewer ? (
                <EmptyState
                    icon="arrow-up-circle-outline"
                    title={t('storage.newerTitle')}
                    text={t('storage.newerText')}
                />
            ) : (
                <EmptyState
                    icon="warning-outline"
                    title={t('storage.unreadableTitle')}
                    text={t('storage.unreadableText')}
                >
                    <PillButton label={t('common.retry')} onPress={onRetry} />
                </EmptyState>
            )}
        </PageFrame>
    );
};
