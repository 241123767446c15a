import { SectionList } from 'react-native';
import { useListPadding } from '../hooks/useListPadding';
import ListSectionLabel from './ListSectionLabel';
import PullToRefresh from './PullToRefresh';
import QueryContent from './QueryContent';

/**
 * The list of an RTK Query result, with its loading, error and empty states.
 * @param sections Each is `{ key, title?, data }`. One without items is omitted.
 */
export default function QueryList({
    query,
    subject,
    skeletonItemHeight,
    sections,
    header,
    emptyState,
    ...listProps
}) {
    const padding = useListPadding();
    const filledSections = sections.filter(({ data }) => data.length > 0);

    function renderSectionHeader({ section: { key, title } }) {
        if (!title) return null;
        const isFirst = !header && key === filledSections[0].key;
        return <ListSectionLabel isFirst={isFirst}>{title}</ListSectionLabel>;
    }

    return (
        <SectionList
            sections={filledSections}
            renderSectionHeader={renderSectionHeader}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={padding}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            ListHeaderComponent={filledSections.length > 0 ? header : null}
            ListEmptyComponent={
                <QueryContent
                    query={query}
                    subject={subject}
                    skeletonItemHeight={skeletonItemHeight}
                >
                    {() => emptyState}
                </QueryContent>
            }
            {...listProps}
        />
    );
}
