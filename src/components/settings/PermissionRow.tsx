import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissionStore } from '../../store/usePermissionStore';
import type { PermissionName } from '../../types/services';
import { AppText } from '../controls/AppText';
import { ListRow } from '../rows/ListRow';
import { PERMISSION_ICONS } from '../controls/icons';
import { PillButton } from '../controls/PillButton';

interface PermissionRowProps {
    name: PermissionName;
    actionLabel: string;
}

export const PermissionRow = ({ name, actionLabel }: PermissionRowProps): ReactElement => {
    const { t } = useTranslation();
    const state = usePermissionStore((store) => store[name]);
    const grant = usePermissionStore((store) => store.grant);
    const title = t(`permissions.names.${name}`);
    return (
        <ListRow
            icon={PERMISSION_ICONS[name]}
            title={title}
            subtitle={t(state === 'blocked' ? 'permissions.blocked' : `permissions.reasons.${name}`)}
            trailing={
                state === 'granted' ? (
                    <AppText type="readout" isMuted>
                        {t('permissions.granted')}
                    </AppText>
                ) : (
                    <PillButton
                        kind="tonal"
                        label={actionLabel}
                        spokenLabel={t('permissions.actionSpoken', { action: actionLabel, name: title })}
                        onPress={() => grant(name)}
                    />
                )
            }
        />
    );
};
