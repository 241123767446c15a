import { sortBy } from 'lodash-es';

/** Returns every event of `site` through the API, in the order in which they were recorded. */
export async function readFeed(api, site) {
    const events = [];
    let cursorParameter = '';
    for (;;) {
        const { body } = await api.get(`/events?siteId=${site.id}&limit=200${cursorParameter}`);
        events.push(...body.items);
        if (!body.nextCursor) return sortBy(events, 'sequenceNumber');
        cursorParameter = `&cursor=${body.nextCursor}`;
    }
}
