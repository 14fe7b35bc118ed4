import { GRADIENTS } from '../../theme/colors';
import type { Gradient } from '../../theme/colors';
import type { HeadphoneType } from '../../types/catalogue';
import type { RouteKind } from '../../types/plan';
import type { PermissionName } from '../../types/services';
import type { SceneId } from '../../types/sound';
import type { GlyphName } from './Glyph';

export const SCENE_STYLES: Record<SceneId, { icon: GlyphName; gradient: Gradient }> = {
    everyday: { icon: 'sunny', gradient: GRADIENTS.green },
    commute: { icon: 'train', gradient: GRADIENTS.indigo },
    run: { icon: 'walk', gradient: GRADIENTS.rust },
    night: { icon: 'moon', gradient: GRADIENTS.purple },
};

export const LINK_ICONS: Record<RouteKind | 'none', GlyphName> = {
    bluetooth: 'bluetooth',
    wired: 'headset',
    usb: 'hardware-chip',
    speaker: 'volume-medium',
    other: 'tv',
    none: 'unlink',
};

export const TYPE_ICONS: Record<HeadphoneType, GlyphName> = {
    'over-ear': 'headset-outline',
    'in-ear': 'ear-outline',
    earbud: 'ear-outline',
};

export const PERMISSION_ICONS: Record<PermissionName, GlyphName> = {
    bluetooth: 'bluetooth',
    notifications: 'notifications-outline',
};
