import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnlockedHeadphones } from '../../hooks/useHeadphones';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { ChoiceRow } from '../rows/ChoiceRow';
import { ListRow } from '../rows/ListRow';

export const RunTriggerRow = (): ReactElement => {
    const { t } = useTranslation();
    const headphones = useUnlockedHeadphones();
    const setRunTrigger = useHeadphoneStore((store) => store.setRunTrigger);
    const row = { icon: 'walk-outline', title: t('scenes.runTrigger') } as const;
    if (headphones.length === 0) return <ListRow {...row} subtitle={t('scenes.runTriggerEmpty')} />;

    const chosen = headphones.find(({ run_trigger }) => run_trigger);
    return (
        <ChoiceRow
            {...row}
            subtitle={chosen ? t('scenes.runTriggerSet', { name: chosen.label }) : t('scenes.runTriggerHint')}
            value={chosen?.id ?? null}
            choices={[
                { value: null, title: t('common.none') },
                ...headphones.map(({ id, label }) => ({ value: id, title: label })),
            ]}
            onChange={setRunTrigger}
        />
    );
};
