import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone } from '../../types/library';
import { ConfirmDialog } from '../layout/ConfirmDialog';

interface HeadphoneDeleteDialogProps {
    headphone: Headphone;
    onClose: () => void;
}

export const HeadphoneDeleteDialog = ({ headphone, onClose }: HeadphoneDeleteDialogProps): ReactElement => {
    const { t } = useTranslation();
    const remove = useHeadphoneStore((store) => store.remove);
    return (
        <ConfirmDialog
            title={t('headphones.deleteTitle')}
            message={t('headphones.deleteText', { name: headphone.label })}
            onConfirm={() => remove(headphone.id)}
            onClose={onClose}
        />
    );
};
