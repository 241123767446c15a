import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useListAccessCodesQuery } from '../../store/accessCodes/endpoints';
import { selectIsOnline } from '../../store/connection/slice';
import { isCurrentCode } from '../../utils/accessCodes';
import Button from '../Button';
import EmptyState from '../EmptyState';
import QueryList from '../QueryList';
import AccessCodeCard from './AccessCodeCard';

// A code starts and expires without an event, so its status is polled.
const QUERY_OPTIONS = { pollingInterval: 30_000, refetchOnMountOrArgChange: true };

function createSections(accessCodes) {
    const endedCodes = accessCodes.filter((accessCode) => !isCurrentCode(accessCode));
    return [
        { key: 'current', title: 'Active and upcoming', data: accessCodes.filter(isCurrentCode) },
        { key: 'ended', title: 'Recently ended', data: endedCodes },
    ];
}

export default function AccessCodeList({ site, onGenerate }) {
    const query = useListAccessCodesQuery({ siteId: site.id }, QUERY_OPTIONS);
    const isOnline = useSelector(selectIsOnline);
    const now = useNow();

    return (
        <QueryList
            role="list"
            aria-label="Access codes"
            query={query}
            subject="the codes"
            skeletonItemHeight={172}
            sections={createSections(query.currentData?.items ?? [])}
            renderItem={({ item }) => <AccessCodeCard site={site} accessCode={item} now={now} />}
            emptyState={
                <EmptyState
                    icon="dialpad"
                    title="No access codes"
                    message="A code lets a visitor open one lock for a set time, without the app."
                >
                    <Button
                        label="Generate a code"
                        icon="plus"
                        disabled={!isOnline}
                        onPress={onGenerate}
                    />
                </EmptyState>
            }
        />
    );
}
