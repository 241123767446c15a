import { useSelector } from 'react-redux';
import { COLORS } from '../constants/colors';
import { selectIsOffline } from '../store/connection/slice';
import Button from './Button';
import EmptyState from './EmptyState';

/** @param subject What failed to load, as in "the schedule". */
export default function ErrorState({ subject, onRetry }) {
    const isOffline = useSelector(selectIsOffline);
    return (
        <EmptyState
            icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
            color={COLORS.warning}
            title={`Could not load ${subject}`}
            message={
                isOffline
                    ? 'Palisade will try again when the connection returns.'
                    : 'The server ran into a problem.'
            }
        >
            <Button label="Try again" icon="refresh-cw" variant="secondary" onPress={onRetry} />
        </EmptyState>
    );
}
