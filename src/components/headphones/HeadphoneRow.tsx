import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitMode } from '../../catalogue/products';
import type { HeadphoneModel } from '../../types/catalogue';
import type { Headphone } from '../../types/library';
import { joinFacts } from '../../utils/format';
import { Badge } from '../controls/Badge';
import { ListRow } from '../rows/ListRow';
import { TYPE_ICONS } from '../controls/icons';

interface HeadphoneRowProps {
    headphone: Headphone;
    isInUse?: boolean;
    isLocked?: boolean;
    onPress: (id: string) => void;
}

const Row = ({ headphone, isInUse, isLocked, onPress }: HeadphoneRowProps): ReactElement => {
    const { t } = useTranslation();
    const { id, label, model, imported, links, auto } = headphone;
    const describe = ({ name, type }: HeadphoneModel): string => {
        const { product, mode } = splitMode(name);
        return product === label ? mode || t(`types.${type}`) : name;
    };
    return (
        <ListRow
            icon={isLocked ? 'lock-closed-outline' : TYPE_ICONS[model?.type ?? 'over-ear']}
            iconSize={48}
            title={label}
            subtitle={joinFacts([
                model && describe(model),
                !model && !imported && t('headphones.flat'),
                imported && t('headphones.imported'),
                ...new Set(links.map(({ kind }) => t(`links.${kind}`))),
                links.length === 0 && t('links.none'),
            ])}
            trailing={
                <View style={styles.badges}>
                    {isInUse && <Badge isFilled label={t('headphones.inUse')} />}
                    {isLocked && <Badge label={t('headphones.locked')} />}
                    {!isLocked && auto && links.length > 0 && <Badge label={t('headphones.auto')} />}
                </View>
            }
            onPress={() => onPress(id)}
        />
    );
};

export const HeadphoneRow = memo(Row);

const styles = StyleSheet.create({
    badges: { alignItems: 'flex-end', gap: 4 },
});
