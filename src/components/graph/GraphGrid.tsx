import { memo } from 'react';
import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { dbLinesOf, xOfHz, yOfDb } from '../../rules/graphScale';
import type { Plot } from '../../rules/graphScale';
import { usePalette } from '../../theme/paperTheme';
import { FONT } from '../../theme/typography';
import { formatHz, formatShortHz, formatWhole } from '../../utils/format';

interface GraphGridProps {
    plot: Plot;
}

const LINES_HZ = [20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000];

const Grid = ({ plot }: GraphGridProps): ReactElement => {
    const palette = usePalette();
    const { left, top, width, height } = plot;
    const linesDb = dbLinesOf(plot);
    const across = (db: number): string => `M${left} ${yOfDb(plot, db)}h${width}`;
    const down = (hz: number): string => `M${xOfHz(plot, hz)} ${top}v${height}`;
    const lettering = { fill: palette.mutedText, fontFamily: FONT.medium, fontSize: 11 };
    return (
        <G>
            <Path d={[...linesDb.map(across), ...LINES_HZ.map(down)].join('')} stroke={palette.tint} />
            <Path d={across(0)} stroke={palette.tintOutline} />
            {linesDb.map((db) => (
                <Text key={db} {...lettering} x={left - 5} y={yOfDb(plot, db) + 4} textAnchor="end">
                    {db === 0 ? '0 dB' : formatWhole(db)}
                </Text>
            ))}
            {LINES_HZ.map((hz, index) => (
                <Text key={hz} {...lettering} x={xOfHz(plot, hz)} y={top + height + 16} textAnchor="middle">
                    {index === 0 ? formatHz(hz) : formatShortHz(hz)}
                </Text>
            ))}
        </G>
    );
};

export const GraphGrid = memo(Grid);
