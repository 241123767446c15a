import { useState } from 'react';
import { useSelector } from 'react-redux';
import EventFilters from '../../components/Events/EventFilters';
import EventList from '../../components/Events/EventList';
import EventsHeader from '../../components/Events/EventsHeader';
import Screen from '../../components/Screen';
import { getFeedKey } from '../../store/feed/slice';
import { selectSite } from '../../store/sites/slice';

export default function EventsScreen() {
    const [chosenFilter, setChosenFilter] = useState({});
    const isSiteAccessible = useSelector((state) =>
        Boolean(selectSite(state, chosenFilter.siteId)),
    );
    const filter = isSiteAccessible ? chosenFilter : {};

    return (
        <Screen header={<EventsHeader />}>
            <EventFilters filter={filter} onChange={setChosenFilter} />
            <EventList key={getFeedKey(filter)} filter={filter} hasTabBar />
        </Screen>
    );
}
