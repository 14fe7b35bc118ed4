import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readNight } from '../../rules/schedule';
import type { NightEdge, TimeProblem } from '../../rules/schedule';
import { useSceneStore } from '../../store/useSceneStore';
import { TextField } from '../controls/TextField';

const EDGES: NightEdge[] = ['night_start', 'night_end'];

export const NightTimes = (): ReactElement => {
    const { t } = useTranslation();
    const schedule = useSceneStore((store) => store.schedule);
    const changeSchedule = useSceneStore((store) => store.changeSchedule);
    const [typed, setTyped] = useState<Record<NightEdge, string>>(schedule);
    const [problems, setProblems] = useState<Partial<Record<NightEdge, TimeProblem>>>({});

    const handleDone = (edge: NightEdge): void => {
        const reading = readNight(typed, edge);
        if ('problems' in reading) return setProblems(reading.problems);
        setProblems({});
        setTyped(reading.times);
        changeSchedule(reading.times);
    };

    return (
        <View style={styles.times}>
            {EDGES.map((edge) => (
                <View key={edge} style={styles.time}>
                    <TextField
                        label={t(`scenes.${edge}`)}
                        inputMode="decimal"
                        selectTextOnFocus
                        value={typed[edge]}
                        onChangeText={(text) => setTyped({ ...typed, [edge]: text })}
                        onDone={() => handleDone(edge)}
                        error={problems[edge] && t(`scenes.${problems[edge]}`)}
                    />
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    times: { flexDirection: 'row', gap: 12, padding: 16 },
    time: { flex: 1 },
});
