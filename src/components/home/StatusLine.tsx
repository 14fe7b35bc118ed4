import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStatus } from '../../hooks/status/useStatus';
import { appLabelsOf } from '../../rules/status/status';
import type { Status } from '../../rules/status/status';
import { useAudioStore } from '../../store/useAudioStore';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/paperTheme';
import { formatAmount } from '../../utils/format';
import { AppText } from '../controls/AppText';
import { Glyph } from '../controls/Glyph';
import type { GlyphName } from '../controls/Glyph';
import { StatusButton } from './StatusButton';

const ICONS: Record<Status['state'], GlyphName> = {
    working: 'checkmark-circle',
    idle: 'pause-circle-outline',
    problem: 'warning',
};

export const StatusLine = (): ReactElement => {
    const { t } = useTranslation();
    const palette = usePalette();
    const { state, headline, detail, action } = useStatus();
    const apps = useAudioStore(({ sessions }) => appLabelsOf(sessions).join(', '));
    const withheldDb = useAudioStore((store) => store.withheldDb);
    const isProblem = state === 'problem';
    // Compare is switched back and forth, so the line keeps its height and the switch stays under the finger.
    const [height, setHeight] = useState(0);
    return (
        <View
            role="group"
            aria-label={t('status.title')}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            style={[
                styles.line,
                { backgroundColor: palette.card, borderColor: isProblem ? palette.danger : palette.outline },
                headline === 'comparing' && { minHeight: height },
            ]}
        >
            <View accessible role={isProblem ? 'alert' : undefined} aria-live="polite" style={styles.statement}>
                <View style={styles.headline}>
                    <Glyph name={ICONS[state]} size={16} color={isProblem ? palette.danger : undefined} />
                    <AppText type="rowTitle" style={styles.headlineText}>
                        {t(`status.headlines.${headline}`, { apps })}
                    </AppText>
                </View>
                <AppText type="caption" isMuted>
                    {t(`status.details.${detail}`, { db: formatAmount(withheldDb) })}
                </AppText>
            </View>
            {action && <StatusButton key={action} action={action} />}
        </View>
    );
};

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'flex-end',
        gap: 4,
        minHeight: 80,
        paddingLeft: 15,
        paddingRight: 10,
        paddingVertical: 9,
        borderRadius: RADIUS.card,
        borderWidth: 1,
    },
    // With large text, the button drops to its own line before the words get narrower than this.
    statement: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2 },
    headline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    headlineText: { flex: 1 },
});
