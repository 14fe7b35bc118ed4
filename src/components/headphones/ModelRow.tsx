import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModelSummary } from '../../types/catalogue';
import { joinFacts } from '../../utils/format';
import { ListRow } from '../rows/ListRow';
import { TYPE_ICONS } from '../controls/icons';

interface ModelRowProps {
    model: ModelSummary;
    onPick: (id: string) => void;
}

const Row = ({ model, onPick }: ModelRowProps): ReactElement => {
    const { t } = useTranslation();
    return (
        <ListRow
            icon={TYPE_ICONS[model.type]}
            iconSize={48}
            title={model.name}
            subtitle={joinFacts([t(`types.${model.type}`), model.source, model.estimated && t('search.estimated')])}
            onPress={() => onPick(model.id)}
        />
    );
};

export const ModelRow = memo(Row);
