import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeadphoneSearch } from '../../hooks/useHeadphoneSearch';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone, PickTarget } from '../../types/library';
import { ConfirmDialog } from '../layout/ConfirmDialog';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { VersionList } from './VersionList';

interface CorrectionGroupProps {
    headphone: Headphone;
}

/** The ways to another correction. Each keeps the headphone's links and its slot. */
export const CorrectionGroup = ({ headphone: { id, model, imported } }: CorrectionGroupProps): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const target: PickTarget = { kind: 'headphone', id };
    const openSearch = useHeadphoneSearch(target);
    const { setVersion, removeImport } = useHeadphoneStore.getState();
    const [isRemoving, setIsRemoving] = useState(false);
    return (
        <>
            {model && !imported && <VersionList model={model} onChoose={(version) => setVersion(id, version)} />}
            <RowGroup label={t('detail.correction')}>
                <ListRow
                    icon="search-outline"
                    title={t(model ? 'detail.changeModel' : 'detail.chooseModel')}
                    subtitle={imported ? t('detail.replacesImport') : undefined}
                    onPress={openSearch}
                />
                <ListRow
                    icon="download-outline"
                    title={t('import.title')}
                    subtitle={t(imported ? 'detail.replacesImport' : 'detail.importHint')}
                    onPress={() => navigation.navigate('ImportCorrection', { target })}
                />
                {imported && (
                    <ListRow
                        icon="arrow-undo-outline"
                        title={t('detail.removeImport')}
                        subtitle={t('detail.backTo', { name: model?.name ?? t('headphones.flat') })}
                        onPress={() => setIsRemoving(true)}
                    />
                )}
            </RowGroup>
            {imported && isRemoving && (
                <ConfirmDialog
                    title={t('detail.removeImportTitle')}
                    message={t('detail.removeImportText', { name: imported.name })}
                    onConfirm={() => removeImport(id)}
                    onClose={() => setIsRemoving(false)}
                />
            )}
        </>
    );
};
