import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStorageStore } from '../../store/persistence/useStorageStore';
import { writeUnsaved } from '../../store/persistence/writeQueue';
import { GUTTER } from '../../theme/metrics';
import { StatusStrip } from './StatusStrip';

export const StorageNotices = (): ReactElement | null => {
    const { t } = useTranslation();
    const { hasUnsaved, hasRestored, hasSetAside, acknowledgeDamage } = useStorageStore();
    if (!hasUnsaved && !hasRestored && !hasSetAside) return null;
    return (
        <View style={styles.notices}>
            {hasUnsaved && (
                <StatusStrip
                    isProblem
                    icon="warning"
                    message={t('storage.unsaved')}
                    action={{ label: t('common.retry'), onPress: writeUnsaved }}
                />
            )}
            {(hasRestored || hasSetAside) && (
                <StatusStrip
                    isProblem={hasSetAside}
                    icon="warning"
                    message={t(hasSetAside ? 'storage.setAside' : 'storage.restored')}
                    action={{ label: t('common.ok'), onPress: acknowledgeDamage }}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    notices: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12 },
});
