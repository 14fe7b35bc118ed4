import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LockedRow } from '../components/rows/LockedRow';
import { NightTimes } from '../components/scenes/NightTimes';
import { PageFrame } from '../components/layout/PageFrame';
import { RowGroup } from '../components/rows/RowGroup';
import { RunTriggerRow } from '../components/scenes/RunTriggerRow';
import { SceneTile } from '../components/scenes/SceneTile';
import { StatusStrip } from '../components/layout/StatusStrip';
import { SwitchRow } from '../components/rows/SwitchRow';
import { useAccessStore } from '../store/useAccessStore';
import { usePlayingStore } from '../store/usePlayingStore';
import { useSceneStore } from '../store/useSceneStore';
import { SCENE_IDS } from '../types/sound';

export const ScenesScreen = (): ReactElement => {
    const { t } = useTranslation();
    const isAllowed = useAccessStore(({ access }) => access.scenes);
    const cause = usePlayingStore((store) => store.sceneCause);
    const isScheduled = useSceneStore(({ schedule }) => schedule.enabled);
    const changeSchedule = useSceneStore((store) => store.changeSchedule);
    const scheduleRow = {
        icon: 'time-outline',
        title: t('scenes.schedule'),
        subtitle: t('scenes.scheduleHint'),
    } as const;
    return (
        <PageFrame title={t('scenes.title')}>
            <View role="radiogroup" aria-label={t('scenes.title')} style={styles.tiles}>
                {SCENE_IDS.map((scene) => (
                    <SceneTile key={scene} scene={scene} />
                ))}
            </View>
            {isAllowed ? (
                <RowGroup label={t('scenes.automatic')}>
                    <SwitchRow
                        {...scheduleRow}
                        isOn={isScheduled}
                        onChange={(enabled) => changeSchedule({ enabled })}
                    />
                    <NightTimes />
                    <RunTriggerRow />
                </RowGroup>
            ) : (
                <RowGroup label={t('scenes.automatic')}>
                    <LockedRow {...scheduleRow} feature="scenes" />
                    <LockedRow
                        feature="scenes"
                        icon="walk-outline"
                        title={t('scenes.runTrigger')}
                        subtitle={t('scenes.runTriggerHint')}
                    />
                </RowGroup>
            )}
            {cause !== 'own' && <StatusStrip icon="flash" message={t(`scenes.cause.${cause}`)} />}
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
