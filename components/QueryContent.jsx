import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children(data)` of an RTK Query result, or its loading or error state. */
export default function QueryContent({ query, subject, skeletonItemHeight, children }) {
    if (query.currentData) return children(query.currentData);
    if (query.isError && !query.isFetching)
        return <ErrorState subject={subject} onRetry={query.refetch} />;
    return <Skeleton itemHeight={skeletonItemHeight} />;
}
