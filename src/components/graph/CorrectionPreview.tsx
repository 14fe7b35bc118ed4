import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { correctionCurves } from '../../dsp/curves/graphCurves';
import type { CurveSource } from '../../hooks/graph/useCurves';
import type { HeadphoneModel } from '../../types/catalogue';
import type { ImportedCorrection } from '../../types/correction';
import { ResponseGraph } from './ResponseGraph';

interface CorrectionPreviewProps {
    model: HeadphoneModel | null;
    correction: Omit<ImportedCorrection, 'name'>;
}

const GRAPH_HEIGHT = 180;

/** A correction that is not saved yet, at full strength and without the user's EQ. */
export const CorrectionPreview = ({ model, correction: { filters, points } }: CorrectionPreviewProps): ReactElement => {
    const { t } = useTranslation();
    const source = useMemo((): CurveSource => {
        const curves = correctionCurves(model, { filters, points, targetBassDb: 0 });
        return () => curves;
    }, [filters, model, points]);
    return <ResponseGraph source={source} soleName={t('graph.correction')} height={GRAPH_HEIGHT} />;
};
