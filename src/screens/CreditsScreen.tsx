import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/controls/AppText';
import { Card } from '../components/layout/Card';
import { Glyph } from '../components/controls/Glyph';
import { GroupLabel } from '../components/layout/GroupLabel';
import { ListRow } from '../components/rows/ListRow';
import { PageFrame } from '../components/layout/PageFrame';
import { RowGroup } from '../components/rows/RowGroup';
import { useCatalogue } from '../hooks/useCatalogue';
import { MIT_LICENCE } from '../i18n/mitLicence';
import type { RootRoutes } from '../types/navigation';

const LINKS = [
    { name: 'autoEq', url: 'https://github.com/jaakkopasanen/AutoEq' },
    { name: 'font', url: 'https://github.com/tokotype/PlusJakartaSans' },
    { name: 'icons', url: 'https://github.com/ionic-team/ionicons' },
    { name: 'libraries', url: 'https://github.com/expo/expo' },
] as const;

export const CreditsScreen = ({ navigation }: NativeStackScreenProps<RootRoutes, 'Credits'>): ReactElement => {
    const { t } = useTranslation();
    const { value: catalogue } = useCatalogue();
    return (
        <PageFrame title={t('settings.credits')} onBack={navigation.goBack}>
            <RowGroup>
                {LINKS.map(({ name, url }) => (
                    <ListRow
                        key={name}
                        title={t(`credits.${name}`)}
                        subtitle={t(`credits.${name}Text`)}
                        trailing={<Glyph name="open-outline" size={18} />}
                        onPress={() => openURL(url)}
                    />
                ))}
                <ListRow title={t('credits.loudness')} subtitle={t('credits.loudnessText')} />
            </RowGroup>
            <GroupLabel>{t('credits.measurers')}</GroupLabel>
            <Card>
                {catalogue && <AppText>{catalogue.sources.join(', ')}</AppText>}
                <AppText type="caption" isMuted>
                    {t('credits.independent')}
                </AppText>
            </Card>
            <GroupLabel>{t('credits.mit')}</GroupLabel>
            <Card>
                <AppText type="caption" isMuted>
                    {MIT_LICENCE}
                </AppText>
            </Card>
        </PageFrame>
    );
};
