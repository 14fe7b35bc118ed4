import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HEADPHONE_LIMIT } from '../../rules/headphones/slots';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { StatusStrip } from '../layout/StatusStrip';

export const HeadphoneLimitStrip = (): ReactElement | null => {
    const { t } = useTranslation();
    const isFull = useHeadphoneStore(({ headphones }) => headphones.length >= HEADPHONE_LIMIT);
    return isFull ? (
        <StatusStrip isProblem icon="warning" message={t('headphones.full', { limit: HEADPHONE_LIMIT })} />
    ) : null;
};
