import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { ACTIONS, TRANSITIONAL_STATES } from '../../constants/devices';
import { commandRequested, selectRequestedAction } from '../../store/commands/slice';
import { selectIsOnline } from '../../store/connection/slice';
import TextButton from '../TextButton';

/** The command that resolves `problem`, or else a link to its device. */
export default function ProblemRemedy({ site, problem: { remedy, deviceId }, style }) {
    const dispatch = useDispatch();
    const isOnline = useSelector(selectIsOnline);
    const requestedAction = useSelector((state) => selectRequestedAction(state, site.id));
    const isPending = Boolean(requestedAction) || TRANSITIONAL_STATES.includes(site.cctvState);

    if (remedy && site.permissions.canArm) {
        return (
            <TextButton
                label={`${ACTIONS[remedy].label} now`}
                disabled={!isOnline || isPending}
                onPress={() => dispatch(commandRequested({ siteId: site.id, action: remedy }))}
                style={style}
            />
        );
    }
    if (!deviceId) return null;
    return (
        <TextButton
            label="View device"
            onPress={() => router.push(`/sites/${site.id}/devices/${deviceId}`)}
            style={style}
        />
    );
}
