import EmptyState from './EmptyState';

export default function NoMatches({ title = 'No matches' }) {
    return (
        <EmptyState
            icon="magnify"
            title={title}
            message="Check the spelling, or try fewer words."
        />
    );
}
