import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { ACTIONS } from '../../constants/devices';
import { useApiAction } from '../../hooks/useApiAction';
import { useLineSeparator } from '../../hooks/useLineSeparator';
import { useNow } from '../../hooks/useNow';
import { selectIsOnline } from '../../store/connection/slice';
import { useUndoScheduleOverrideMutation } from '../../store/schedule/endpoints';
import { formatOccurrenceTime } from '../../utils/schedule';
import ScheduleLine from './ScheduleLine';

/** Names the weekly occurrence that `override` replaces, with Undo until its time has passed. */
export default function OverrideLine({ site, override }) {
    const { id, originalAt, originalAction, skipped } = override;
    const isOnline = useSelector(selectIsOnline);
    const now = useNow();
    const separator = useLineSeparator();
    const runAction = useApiAction();
    const [undoOverride, { isLoading }] = useUndoScheduleOverrideMutation();
    const time = formatOccurrenceTime(originalAt, site.timeZone, now);
    const text = `${skipped ? 'Skipped' : 'Usually'}: ${ACTIONS[originalAction].label}${separator}${time}`;
    const canUndo = site.permissions.canAmendSchedule && new Date(originalAt) > now;
    const undoButton = {
        label: 'Undo',
        'aria-label': skipped ? `Undo skip of ${time}` : 'Undo amendment',
        disabled: !isOnline || isLoading,
        onPress: () => runAction(undoOverride({ siteId: site.id, overrideId: id })),
    };

    return (
        <ScheduleLine
            icon={skipped ? 'skip-forward' : 'edit-2'}
            color={COLORS.warning}
            buttonProps={canUndo && undoButton}
        >
            {text}
        </ScheduleLine>
    );
}
