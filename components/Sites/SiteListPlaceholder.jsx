import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { reconnectRequested, selectIsOffline } from '../../store/connection/slice';
import { selectUser } from '../../store/session/slice';
import { selectAreSitesLoaded } from '../../store/sites/slice';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Skeleton from '../Skeleton';

/** What the site list shows while it has no sites. */
export default function SiteListPlaceholder() {
    const dispatch = useDispatch();
    const user = useSelector(selectUser);
    const areSitesLoaded = useSelector(selectAreSitesLoaded);
    const isOffline = useSelector(selectIsOffline);

    if (!areSitesLoaded && isOffline) {
        return <ErrorState subject="your sites" onRetry={() => dispatch(reconnectRequested())} />;
    }
    if (!areSitesLoaded) return <Skeleton itemCount={4} itemHeight={104} />;
    if (!user.canCreateSites) {
        return (
            <EmptyState
                icon="email-outline"
                title="Ask for an invitation"
                message={`Your sites appear here once an admin or manager invites ${user.email}.`}
            />
        );
    }
    return (
        <EmptyState
            icon="shield-plus-outline"
            title="No sites yet – add one"
            message="A site is a yard, compound or plot with cameras, locks and sensors."
        >
            <Button label="Add site" icon="plus" onPress={() => router.push('/sites/new')} />
        </EmptyState>
    );
}
