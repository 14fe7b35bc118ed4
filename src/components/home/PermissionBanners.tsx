import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERMISSION_NAMES, usePermissionStore } from '../../store/usePermissionStore';
import { PERMISSION_ICONS } from '../controls/icons';
import { StatusStrip } from '../layout/StatusStrip';

export const PermissionBanners = (): ReactElement => {
    const { t } = useTranslation();
    const permissions = usePermissionStore();
    const action = t('permissions.grant');
    return (
        <>
            {PERMISSION_NAMES.filter((name) => permissions[name] !== 'granted').map((name) => (
                <StatusStrip
                    key={name}
                    icon={PERMISSION_ICONS[name]}
                    message={t(`permissions.missing.${name}`)}
                    action={{
                        label: action,
                        spokenLabel: t('permissions.actionSpoken', { action, name: t(`permissions.names.${name}`) }),
                        onPress: () => permissions.grant(name),
                    }}
                />
            ))}
        </>
    );
};
