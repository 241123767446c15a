import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ACTIONS, STATE_LABELS, TRANSITIONAL_STATES } from '../../constants/devices';
import { GAP } from '../../constants/layout';
import { commandRequested } from '../../store/commands/slice';
import { selectIsOnline } from '../../store/connection/slice';
import Button from '../Button';

/** When the state is unknown or mixed, either action can be the right one. */
function getAvailableActions({ cctvState, armedCctvCount }) {
    if (cctvState === 'armed') return ['disarm'];
    return cctvState === 'disarmed' && armedCctvCount === 0 ? ['arm'] : ['arm', 'disarm'];
}

export default function CctvButtons({ site }) {
    const dispatch = useDispatch();
    const isOnline = useSelector(selectIsOnline);

    if (TRANSITIONAL_STATES.includes(site.cctvState)) {
        return <Button label={STATE_LABELS[site.cctvState]} isLoading />;
    }
    return (
        <View style={styles.row}>
            {getAvailableActions(site).map((action, index) => (
                <Button
                    key={action}
                    label={ACTIONS[action].label}
                    variant={index === 0 ? 'primary' : 'secondary'}
                    disabled={!isOnline}
                    onPress={() => dispatch(commandRequested({ siteId: site.id, action }))}
                    style={styles.button}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP },
    button: { flex: 1, paddingHorizontal: 12 },
});
