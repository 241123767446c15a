import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { useApiAction } from '../../hooks/useApiAction';
import { selectIsOnline } from '../../store/connection/slice';
import { useExtendRearmMutation } from '../../store/sites/endpoints';
import { formatTime } from '../../utils/time';
import ScheduleLine from '../Schedule/ScheduleLine';

export default function RearmLine({ site }) {
    const isOnline = useSelector(selectIsOnline);
    const runAction = useApiAction();
    const [extendRearm, { isLoading }] = useExtendRearmMutation();
    const extendButton = {
        label: 'Extend',
        accessibilityHint: 'Adds 30 minutes',
        disabled: !isOnline || isLoading,
        onPress: () => runAction(extendRearm({ siteId: site.id }), 'Extended by 30 minutes'),
    };

    return (
        <ScheduleLine
            icon="timer-outline"
            color={COLORS.warning}
            buttonProps={site.permissions.canArm && extendButton}
        >
            {`Re-arms at ${formatTime(site.rearmAt, site.timeZone)}`}
        </ScheduleLine>
    );
}
