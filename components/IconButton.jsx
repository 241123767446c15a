import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII, TOUCH_TARGET } from '../constants/layout';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, children, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={styles.button} {...touchableProps}>
            <Icon name={icon} />
            {children}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.control,
    },
});
