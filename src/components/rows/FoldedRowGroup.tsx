import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Glyph } from '../controls/Glyph';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

interface FoldedRowGroupProps {
    label?: string;
    shownCount: number;
    children: ReactElement[];
}

/** Shows the first rows of a long list, so that what follows it stays in reach. */
export const FoldedRowGroup = ({ label, shownCount, children }: FoldedRowGroupProps): ReactElement => {
    const { t } = useTranslation();
    const [limit, setLimit] = useState(shownCount);
    const isFolded = children.length > limit + 1;
    return (
        <RowGroup label={label}>
            {isFolded ? children.slice(0, limit) : children}
            {isFolded && (
                <ListRow
                    title={t('common.showAll', { total: children.length })}
                    trailing={<Glyph name="chevron-down" />}
                    onPress={() => setLimit(Infinity)}
                />
            )}
        </RowGroup>
    );
};
