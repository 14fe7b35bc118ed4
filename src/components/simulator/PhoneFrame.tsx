import type { ReactElement, ReactNode } from 'react';

interface PhoneFrameProps {
    children: ReactNode;
}

/** A real phone needs no frame; the browser build draws a simulated one. */
export const PhoneFrame = ({ children }: PhoneFrameProps): ReactElement => <>{children}</>;
