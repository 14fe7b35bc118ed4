import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitMode } from '../../catalogue/products';
import { useCatalogue } from '../../hooks/useCatalogue';
import { isMisfiled, isSameVersion } from '../../rules/headphones/versions';
import type { HeadphoneModel } from '../../types/catalogue';
import { joinFacts } from '../../utils/format';
import { Glyph } from '../controls/Glyph';
import { GroupLabel } from '../layout/GroupLabel';
import { StatusStrip } from '../layout/StatusStrip';
import { FoldedRowGroup } from '../rows/FoldedRowGroup';
import { ListRow } from '../rows/ListRow';

interface VersionListProps {
    model: HeadphoneModel;
    onChoose: (model: HeadphoneModel) => void;
}

const FIRST_ROWS = 4;

/** Every measurement of the model's product. Draws nothing when there is no other to choose. */
export const VersionList = ({ model, onChoose }: VersionListProps): ReactElement | null => {
    const { t } = useTranslation();
    const { value: catalogue } = useCatalogue();
    const versions = useMemo(() => catalogue?.versions(model.name) ?? [], [catalogue, model.name]);
    const present = versions.find((version) => isSameVersion(model, version));
    if (versions.every((version) => version === present)) return null;

    const handleChoose = (id: string): void => {
        const chosen = catalogue?.model(id);
        if (chosen) onChoose(chosen);
    };
    return (
        <>
            <GroupLabel>{t('versions.title')}</GroupLabel>
            {isMisfiled(model, versions) && <StatusStrip isProblem icon="warning" message={t('versions.misfiled')} />}
            <View role="radiogroup" aria-label={t('versions.title')}>
                <FoldedRowGroup
                    key={versions[0].id}
                    shownCount={Math.max(FIRST_ROWS, present ? versions.indexOf(present) + 1 : 0)}
                >
                    {versions.map((version, position) => (
                        <ListRow
                            key={version.id}
                            role="radio"
                            aria-checked={version === present}
                            title={splitMode(version.name).mode || t('versions.plain')}
                            subtitle={joinFacts([
                                version.source,
                                version.rig,
                                position === 0 && t('versions.recommended'),
                                version.estimated && t('search.estimated'),
                                version.target_name !== model.target_name &&
                                    t('versions.target', { name: version.target_name }),
                            ])}
                            trailing={<Glyph name={version === present ? 'radio-button-on' : 'radio-button-off'} />}
                            onPress={() => handleChoose(version.id)}
                        />
                    ))}
                </FoldedRowGroup>
            </View>
        </>
    );
};
