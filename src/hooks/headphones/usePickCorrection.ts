import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NavigationAction, NavigationState } from '@react-navigation/native';

import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { CorrectionChoice, PickTarget } from '../../types/library';
import type { RootRoutes } from '../../types/navigation';
import { useStableCallback } from '../useStableCallback';
import { useAddHeadphone } from './useAddHeadphone';

const PICKING_SCREENS: string[] = ['HeadphoneSearch', 'ImportCorrection'] satisfies (keyof RootRoutes)[];

const leavePicking = (state: NavigationState, openedId: string | null): NavigationAction => {
    const routes = [
        ...state.routes.filter(({ name }) => !PICKING_SCREENS.includes(name)),
        ...(openedId === null ? [] : [{ name: 'HeadphoneDetail', params: { id: openedId } }]),
    ];
    return CommonActions.reset({ index: routes.length - 1, routes } as Parameters<typeof CommonActions.reset>[0]);
};

/** Saves what the search or the import screen chose, and leaves both: back, or on to a new headphone's page. */
export const usePickCorrection = (target: PickTarget): ((choice: CorrectionChoice) => void) => {
    const navigation = useNavigation();
    const addHeadphone = useAddHeadphone(target.kind === 'output' ? target.output : undefined);
    return useStableCallback((choice: CorrectionChoice): void => {
        // A second tap can land while the screen is leaving.
        if (!navigation.isFocused()) return;
        if (target.kind === 'headphone') {
            useHeadphoneStore.getState().setCorrection(target.id, choice);
            navigation.dispatch((state) => leavePicking(state, null));
            return;
        }
        const id = addHeadphone(choice);
        if (id !== null) navigation.dispatch((state) => leavePicking(state, id));
    });
};
