import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccessStore } from '../../store/useAccessStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { Headphone } from '../../types/library';
import { joinFacts } from '../../utils/format';
import { ChoiceRow } from '../rows/ChoiceRow';
import { ListRow } from '../rows/ListRow';
import { LockedRow } from '../rows/LockedRow';
import { LINK_ICONS } from '../controls/icons';
import { PillButton } from '../controls/PillButton';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';
import { SCENE_IDS } from '../../types/sound';

interface ConnectionGroupProps {
    headphone: Headphone;
}

export const ConnectionGroup = ({ headphone }: ConnectionGroupProps): ReactElement => {
    const { t } = useTranslation();
    const { unlink, setAutoSwitch, setSceneOnConnect } = useHeadphoneStore.getState();
    const hasScenes = useAccessStore(({ access }) => access.scenes);
    const { id, links, auto, run_trigger, scene_on_connect } = headphone;
    const sceneRow = { icon: 'color-wand-outline', title: t('detail.sceneOnConnect') } as const;
    return (
        <RowGroup label={t('detail.connection')}>
            {links.length === 0 && (
                <ListRow icon={LINK_ICONS.none} title={t('links.none')} subtitle={t('detail.unlinkedHint')} />
            )}
            {links.map((link) => (
                <ListRow
                    key={link.key}
                    icon={LINK_ICONS[link.kind]}
                    title={t(`links.${link.kind}`)}
                    subtitle={joinFacts([link.name, link.key.match(/^bluetooth:(.+)/)?.[1]]) || undefined}
                    trailing={
                        <PillButton
                            kind="tonal"
                            label={t('detail.unlink')}
                            spokenLabel={t('detail.unlinkSpoken', { name: link.name ?? t(`links.${link.kind}`) })}
                            onPress={() => unlink(id, link)}
                        />
                    }
                />
            ))}
            <SwitchRow
                icon="flash-outline"
                title={t('detail.autoSwitch')}
                subtitle={t('detail.autoSwitchHint')}
                isOn={auto}
                onChange={(isOn) => setAutoSwitch(id, isOn)}
            />
            {hasScenes ? (
                <ChoiceRow
                    {...sceneRow}
                    subtitle={run_trigger ? t('detail.runWins') : undefined}
                    value={scene_on_connect}
                    choices={[null, ...SCENE_IDS].map((scene) => ({
                        value: scene,
                        title: t(scene ? `scenes.names.${scene}` : 'common.none'),
                    }))}
                    onChange={(scene) => setSceneOnConnect(id, scene)}
                />
            ) : (
                <LockedRow {...sceneRow} feature="scenes" />
            )}
        </RowGroup>
    );
};
