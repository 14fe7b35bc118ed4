import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMissingPermissions, useStatus } from '../../hooks/status/useStatus';
import { usePermissionStore } from '../../store/usePermissionStore';
import { PERMISSION_ICONS } from '../controls/icons';
import { StatusStrip } from '../layout/StatusStrip';

/** For each skipped permission that the status line does not already offer. */
export const PermissionBanners = (): ReactElement => {
    const { t } = useTranslation();
    const missing = useMissingPermissions();
    const offered = useStatus().action;
    const grant = usePermissionStore((store) => store.grant);
    return (
        <>
            {missing
                .filter((name) => name !== offered)
                .map((name) => (
                    <StatusStrip
                        key={name}
                        icon={PERMISSION_ICONS[name]}
                        message={t(`status.details.${name}`)}
                        action={{ ...t(`status.actions.${name}`, { returnObjects: true }), onPress: () => grant(name) }}
                    />
                ))}
        </>
    );
};
