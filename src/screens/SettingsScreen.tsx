import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ChoiceRow } from '../components/rows/ChoiceRow';
import { ConfirmDialog } from '../components/layout/ConfirmDialog';
import { DismissedDevicesGroup } from '../components/settings/DismissedDevicesGroup';
import { ListRow } from '../components/rows/ListRow';
import { PageFrame } from '../components/layout/PageFrame';
import { PermissionRow } from '../components/settings/PermissionRow';
import { SubscriptionGroup } from '../components/settings/SubscriptionGroup';
import { RowGroup } from '../components/rows/RowGroup';
import { SoundSettingsGroup } from '../components/settings/SoundSettingsGroup';
import { deleteAllData } from '../store/lifecycle';
import { PERMISSION_NAMES, usePermissionStore } from '../store/usePermissionStore';
import { useSettingsStore } from '../store/useSettingsStore';

const NOTIFICATION_STYLES = ['detailed', 'discreet'] as const;

export const SettingsScreen = (): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { notification_style, change } = useSettingsStore();
    const openAppSettings = usePermissionStore((store) => store.openAppSettings);
    const [isDeleting, setIsDeleting] = useState(false);
    return (
        <PageFrame title={t('settings.title')}>
            <SoundSettingsGroup />
            <DismissedDevicesGroup />
            <RowGroup label={t('settings.phone')}>
                {PERMISSION_NAMES.map((name) => (
                    <PermissionRow key={name} name={name} actionLabel={t('permissions.grant')} />
                ))}
                <ChoiceRow
                    icon="chatbox-outline"
                    title={t('settings.notificationStyle')}
                    value={notification_style}
                    choices={NOTIFICATION_STYLES.map((value) => ({
                        value,
                        title: t(`settings.styles.${value}`),
                        subtitle: t(`settings.styleHints.${value}`),
                    }))}
                    onChange={(value) => change({ notification_style: value })}
                />
                {Platform.OS === 'android' && (
                    <ListRow
                        icon="battery-half-outline"
                        title={t('settings.battery')}
                        subtitle={t('settings.batteryHint')}
                        onPress={openAppSettings}
                    />
                )}
            </RowGroup>
            <SubscriptionGroup />
            <RowGroup label={t('settings.about')}>
                <ListRow
                    icon="information-circle-outline"
                    title={t('settings.credits')}
                    subtitle={t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
                    onPress={() => navigation.navigate('Credits')}
                />
                <ListRow
                    isDanger
                    icon="trash-outline"
                    title={t('settings.deleteAll')}
                    onPress={() => setIsDeleting(true)}
                />
            </RowGroup>
            {isDeleting && (
                <ConfirmDialog
                    title={t('settings.deleteAllTitle')}
                    message={t('settings.deleteAllText')}
                    onConfirm={deleteAllData}
                    onClose={() => setIsDeleting(false)}
                />
            )}
        </PageFrame>
    );
};
