import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/connection/slice';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Skeleton from '../Skeleton';

/** The loading, empty and error states of an event list. */
export default function EventListFooter({ feed }) {
    const isOffline = useSelector(selectIsOffline);
    const hasFailed = feed.status === 'failed';

    if (!feed.isLoaded) {
        return hasFailed || isOffline ? (
            <ErrorState subject="the events" onRetry={feed.reload} />
        ) : (
            <Skeleton itemCount={5} />
        );
    }
    if (hasFailed) {
        return (
            <Button
                label="Could not load more. Try again"
                variant="secondary"
                isSmall
                onPress={feed.hasMore ? feed.loadNextPage : feed.reload}
            />
        );
    }
    if (feed.events.length === 0) {
        return (
            <EmptyState
                icon="pulse"
                title="Nothing has happened yet"
                message="Arming, openings and sensor readings appear here as they happen."
            />
        );
    }
    return feed.hasMore && !isOffline ? <Skeleton itemCount={1} /> : null;
}
