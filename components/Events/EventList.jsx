import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { useFeed } from '../../hooks/useFeed';
import { useListPadding } from '../../hooks/useListPadding';
import { useNow } from '../../hooks/useNow';
import { selectSite } from '../../store/sites/slice';
import { formatCount } from '../../utils/text';
import { formatDay, getLocalDayIndex, getPhoneTimeZone } from '../../utils/time';
import Button from '../Button';
import PullToRefresh from '../PullToRefresh';
import SectionLabel from '../SectionLabel';
import EventListFooter from './EventListFooter';
import EventRow from './EventRow';

// Past this scroll offset, new events are deferred so that the visible rows do not move.
const DEFERRAL_SCROLL_OFFSET = 40;

export default function EventList({ filter, header, hasDeviceNames = true, hasTabBar = false }) {
    const feed = useFeed(filter);
    const store = useStore();
    const now = useNow();
    const padding = useListPadding({ hasTabBar });
    const listRef = useRef(null);
    const [anchorEventId, setAnchorEventId] = useState(null);

    const anchorIndex = anchorEventId ? feed.events.findIndex(({ id }) => id === anchorEventId) : 0;
    const deferredCount = Math.max(0, anchorIndex);
    const events = deferredCount > 0 ? feed.events.slice(deferredCount) : feed.events;

    function handleScroll({ nativeEvent }) {
        const shouldDefer = nativeEvent.contentOffset.y > DEFERRAL_SCROLL_OFFSET;
        setAnchorEventId(shouldDefer ? events[0]?.id : null);
    }

    function handleShowNewEvents() {
        listRef.current.scrollToOffset({ offset: 0, animated: false });
        setAnchorEventId(null);
    }

    const getTimeZone = ({ siteId }) =>
        selectSite(store.getState(), siteId)?.timeZone ?? getPhoneTimeZone();
    const getDayIndex = (event) => event && getLocalDayIndex(event.at, getTimeZone(event));

    function renderEvent({ item: event, index }) {
        const dayIndex = getDayIndex(event);
        const isFirst = dayIndex !== getDayIndex(events[index - 1]);
        const isLast = dayIndex !== getDayIndex(events[index + 1]);
        return (
            <>
                {isFirst && (
                    <SectionLabel>{formatDay(event.at, getTimeZone(event), now)}</SectionLabel>
                )}
                <EventRow
                    event={event}
                    hasSiteName={!filter.siteId}
                    hasDeviceName={hasDeviceNames}
                    isFirst={isFirst}
                    isLast={isLast}
                />
            </>
        );
    }

    return (
        <View style={styles.fill}>
            <FlatList
                ref={listRef}
                role="list"
                aria-label="Event list"
                data={events}
                renderItem={renderEvent}
                windowSize={7}
                contentContainerStyle={padding}
                onScroll={handleScroll}
                scrollEventThrottle={100}
                onEndReached={feed.loadNextPage}
                refreshControl={<PullToRefresh onRefresh={feed.reload} />}
                ListHeaderComponent={header}
                ListFooterComponent={<EventListFooter feed={feed} />}
                ListFooterComponentStyle={styles.footer}
            />
            {deferredCount > 0 && (
                <Button
                    label={formatCount(deferredCount, 'new event')}
                    icon="arrow-up"
                    isSmall
                    onPress={handleShowNewEvents}
                    style={styles.newEventsButton}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    footer: { flexGrow: 1, paddingTop: 16 },
    newEventsButton: { position: 'absolute', top: 8, alignSelf: 'center', paddingHorizontal: 18 },
});
