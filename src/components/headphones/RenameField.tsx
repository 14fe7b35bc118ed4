import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStableCallback } from '../../hooks/useStableCallback';
import { HEADPHONE_NAME_LIMIT } from '../../rules/library';
import { nameProblem } from '../../rules/names';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone } from '../../types/library';
import { TextField } from '../controls/TextField';

interface RenameFieldProps {
    headphone: Headphone;
}

export const RenameField = ({ headphone: { id, label } }: RenameFieldProps): ReactElement => {
    const { t } = useTranslation();
    const rename = useHeadphoneStore((store) => store.rename);
    const [name, setName] = useState(label);
    const problem = nameProblem(name, HEADPHONE_NAME_LIMIT);
    const save = useStableCallback<void>(() => {
        if (!problem && name !== label) rename(id, name);
    });
    // Leaving the screen does not blur the field first.
    useEffect(() => save, [save]);
    return (
        <TextField
            label={t('detail.name')}
            value={name}
            onChangeText={setName}
            onDone={save}
            error={problem && t(`names.${problem}`, { limit: HEADPHONE_NAME_LIMIT })}
        />
    );
};
