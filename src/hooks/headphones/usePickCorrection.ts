import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NavigationAction, NavigationState } from '@react-navigation/native';

import { fieldsOf } from '../../rules/library';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import type { CorrectionChoice, PickTarget } from '../../types/library';
import type { RootRoutes } from '../../types/navigation';
import { useStableCallback } from '../useStableCallback';
import { useRoomCheck } from './useRoomCheck';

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
    const checkRoom = useRoomCheck();
    return useStableCallback((choice: CorrectionChoice): void => {
        // A second tap can land while the screen is leaving.
        if (!navigation.isFocused()) return;
        const { add, setCorrection } = useHeadphoneStore.getState();
        if (target.kind === 'headphone') {
            setCorrection(target.id, choice);
            navigation.dispatch((state) => leavePicking(state, null));
        } else if (checkRoom()) {
            const { label, model, imported } = fieldsOf(choice);
            const id = add(label, model, { imported, output: target.kind === 'output' ? target.output : undefined });
            navigation.dispatch((state) => leavePicking(state, id));
        }
    });
};
