import { useDeferredValue } from 'react';
import type { ReactElement, ReactNode } from 'react';

interface BelowTheFoldProps {
    children: ReactNode;
}

/** Rendered in slices after the first frame, so that a long page opens as fast as a short one. */
export const BelowTheFold = ({ children }: BelowTheFoldProps): ReactElement => (
    <>{useDeferredValue(true, false) && children}</>
);
