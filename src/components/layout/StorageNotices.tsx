import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStorageStore } from '../../store/persistence/useStorageStore';
import { writeUnsaved } from '../../store/persistence/writeQueue';
import { GUTTER } from '../../theme/metrics';
import { StatusStrip } from './StatusStrip';

export const StorageNotices = (): ReactElement | null => {
    const { t } = useTranslation();
    const { hasUnsaved, hasSetAside, acknowledgeSetAside } = useStorageStore();
    if (!hasUnsaved && !hasSetAside) return null;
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
            {hasSetAside && (
                <StatusStrip
                    isProblem
                    icon="warning"
                    message={t('storage.setAside')}
                    action={{ label: t('common.ok'), onPress: acknowledgeSetAside }}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    notices: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12 },
});
