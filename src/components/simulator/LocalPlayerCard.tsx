import type { ReactElement } from 'react';

/** A phone tunes other apps' audio, so only the browser build has a player. */
export const LocalPlayerCard = (): ReactElement | null => null;
