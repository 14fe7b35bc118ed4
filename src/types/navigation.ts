import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Feature } from './grants';
import type { PickTarget } from './library';

export type TabRoutes = {
    Home: undefined;
    Headphones: undefined;
    Eq: undefined;
    Scenes: undefined;
    Settings: undefined;
};

export type RootRoutes = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    HeadphoneSearch: { target: PickTarget };
    /** `name` is what the user searched for in vain. */
    ImportCorrection: { target: PickTarget; name?: string };
    HeadphoneDetail: { id: string };
    Paywall: { feature: Feature } | undefined;
    Credits: undefined;
};

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends RootRoutes {}
    }
}
