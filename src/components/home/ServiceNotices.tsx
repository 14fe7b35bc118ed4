import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAudioStore } from '../../store/useAudioStore';
import { usePlanStore } from '../../store/plan/usePlanStore';
import { formatAmount } from '../../utils/format';
import { StatusStrip } from '../layout/StatusStrip';

const NOTICEABLE_HOLD_DB = -0.5;

/** Whatever keeps the sound from being what the screen shows. */
export const ServiceNotices = (): ReactElement => {
    const { t } = useTranslation();
    const { status, planProblem, hasFailed, withheldDb, setEnabled, refresh } = useAudioStore();
    const isPlanUnsent = usePlanStore((store) => store.failures > 0);
    const planKey = (
        { damaged: 'problem.planDamaged', newer: 'problem.planNewer', unsaved: 'problem.planUnsent' } as const
    )[planProblem ?? 'unsaved'];
    return (
        <>
            {status !== 'on' && status !== 'off' && (
                <StatusStrip
                    isProblem
                    icon="warning"
                    message={t(`problem.${status}`)}
                    action={
                        status === 'stopped'
                            ? { label: t('problem.restart'), onPress: () => setEnabled(true) }
                            : undefined
                    }
                />
            )}
            {hasFailed && (
                <StatusStrip
                    isProblem
                    icon="warning"
                    message={t('problem.serviceFailed')}
                    action={{ label: t('common.retry'), onPress: refresh }}
                />
            )}
            {(planProblem !== null || isPlanUnsent) && <StatusStrip isProblem icon="warning" message={t(planKey)} />}
            {status === 'on' && withheldDb <= NOTICEABLE_HOLD_DB && (
                <StatusStrip icon="volume-low" message={t('problem.held', { db: formatAmount(withheldDb) })} />
            )}
        </>
    );
};
