import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { splitMode } from '../../catalogue/products';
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
    const { product, mode } = splitMode(model.name);
    return (
        <ListRow
            icon={TYPE_ICONS[model.type]}
            iconSize={48}
            title={product}
            subtitle={joinFacts([
                mode,
                t(`types.${model.type}`),
                model.source,
                model.estimated && t('search.estimated'),
            ])}
            onPress={() => onPick(model.id)}
        />
    );
};

export const ModelRow = memo(Row);
