import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { PillButton } from '../controls/PillButton';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

export const DismissedDevicesGroup = (): ReactElement | null => {
    const { t } = useTranslation();
    const dismissed = useHeadphoneStore((store) => store.dismissed);
    const clearDismissal = useHeadphoneStore((store) => store.clearDismissal);
    if (dismissed.length === 0) return null;
    return (
        <RowGroup label={t('settings.dismissed')}>
            {dismissed.map(({ link_key, device_name }) => {
                const name = device_name ?? t(link_key === 'wired' ? 'links.wired' : 'settings.unnamedDevice');
                return (
                    <ListRow
                        key={link_key}
                        icon="eye-off-outline"
                        title={name}
                        trailing={
                            <PillButton
                                kind="tonal"
                                label={t('settings.askAgain')}
                                spokenLabel={t('settings.askAgainSpoken', { name })}
                                onPress={() => clearDismissal(link_key)}
                            />
                        }
                    />
                );
            })}
        </RowGroup>
    );
};
