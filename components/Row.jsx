import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import Icon from './Icon';
import IconBadge from './IconBadge';
import StyledText from './StyledText';
import Touchable from './Touchable';

/** A pressable row ends in a chevron unless it has its own `trailing` element. */
export default function Row({
    icon,
    iconColor,
    leading,
    title,
    subtitle,
    trailing,
    children,
    onPress,
    ...otherProps
}) {
    const chevron = onPress && <Icon name="chevron-right" size={18} color={COLORS.label} />;
    const content = (
        <>
            {icon ? <IconBadge icon={icon} color={iconColor} /> : leading}
            <View style={styles.text}>
                <StyledText variant="rowTitle">{title}</StyledText>
                {Boolean(subtitle) && (
                    <StyledText variant="caption" color={COLORS.secondaryText}>
                        {subtitle}
                    </StyledText>
                )}
                {children}
            </View>
            {trailing ?? chevron}
        </>
    );

    if (!onPress)
        return (
            <View style={styles.row} {...otherProps}>
                {content}
            </View>
        );
    return (
        <Touchable onPress={onPress} pressedScale={0.985} style={styles.row} {...otherProps}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 12,
    },
    text: { flex: 1, gap: 1 },
});
