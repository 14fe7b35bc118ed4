import { isUnclaimed } from '../../rules/headphones/links';
import { ownedHeadphone } from '../../rules/headphones/owned';
import { fieldsOf } from '../../rules/library';
import { currentConditions } from '../../store/useAudioStore';
import { useHeadphoneStore } from '../../store/useHeadphoneStore';
import { useUsageStore } from '../../store/useUsageStore';
import type { CorrectionChoice } from '../../types/library';
import type { Route } from '../../types/plan';
import { useRoomCheck } from './useRoomCheck';

/** Gives the headphone's id, or null after showing why there is no room. An output takes a model that the user owns as theirs. */
export const useAddHeadphone = (output?: Route): ((choice: CorrectionChoice) => string | null) => {
    const checkRoom = useRoomCheck();
    return (choice) => {
        const library = useHeadphoneStore.getState();
        const { label, model, imported } = fieldsOf(choice);
        const owned = model && ownedHeadphone(library.headphones, useUsageStore.getState(), model.name);
        const isForOutput = output !== undefined || isUnclaimed(library, currentConditions());
        if (owned && isForOutput && library.pick(owned.id, output)) return owned.id;
        return checkRoom() ? library.add(label, model, { imported, output }) : null;
    };
};
