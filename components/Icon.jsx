import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { COLORS } from '../constants/colors';

export const ICON_FONTS = { ...Feather.font, ...MaterialCommunityIcons.font };

/**
 * A decorative icon. Interface actions use Feather's names. A name that Feather lacks, as those of
 * devices and states, comes from MaterialCommunityIcons.
 */
export default function Icon({ name, size = 20, color = COLORS.text, style }) {
    const IconSet = name in Feather.glyphMap ? Feather : MaterialCommunityIcons;
    return <IconSet name={name} size={size} color={color} style={style} aria-hidden />;
}
