import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../controls/AppText';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
    title: string;
    message: string;
    onConfirm: () => void;
    /** Also called after a confirmation. */
    onClose: () => void;
}

export const ConfirmDialog = ({ title, message, onConfirm, onClose }: ConfirmDialogProps): ReactElement => {
    const { t } = useTranslation();
    const handleConfirm = (): void => {
        onClose();
        onConfirm();
    };
    return (
        <Dialog
            title={title}
            dangerIcon="trash-outline"
            confirmLabel={t('common.delete')}
            onConfirm={handleConfirm}
            onClose={onClose}
        >
            <AppText isMuted isCentred>
                {message}
            </AppText>
        </Dialog>
    );
};
