import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { GUTTER } from '../constants/layout';
import { useListPadding } from '../hooks/useListPadding';
import { createSearchMatcher } from '../utils/text';
import GroupItem from './GroupItem';
import Icon from './Icon';
import NoMatches from './NoMatches';
import Row from './Row';
import RowGroup from './RowGroup';
import SearchField from './SearchField';
import Sheet from './Sheet';

const MAX_UNSEARCHABLE_OPTION_COUNT = 10;

function SearchableOptions({ options, searchLabel, renderOption }) {
    const [query, setQuery] = useState('');
    const padding = useListPadding();
    const isMatch = createSearchMatcher(query);
    const matches = options.filter(({ label, description = '' }) =>
        isMatch(`${label} ${description}`),
    );

    return (
        <>
            <View style={styles.search}>
                <SearchField label={searchLabel} value={query} onChange={setQuery} />
            </View>
            <FlatList
                data={matches}
                keyExtractor={(option) => String(option.value)}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={padding}
                renderItem={({ item, index }) => (
                    <GroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
                        {renderOption(item)}
                    </GroupItem>
                )}
                ListEmptyComponent={<NoMatches />}
            />
        </>
    );
}

/** A single choice among `options`: `{ value, label, description?, icon? }`. A long list is searchable. */
export default function OptionSheet({
    options,
    value,
    searchLabel = 'Search',
    onChange,
    onClose,
    ...sheetProps
}) {
    const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT;

    function renderOption(option) {
        const isSelected = option.value === value;
        function handlePress() {
            onChange(option.value);
            onClose();
        }
        return (
            <Row
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                icon={option.icon}
                title={option.label}
                subtitle={option.description}
                trailing={isSelected && <Icon name="check" color={COLORS.actionText} />}
                onPress={handlePress}
            />
        );
    }

    return (
        <Sheet hasOwnList={isSearchable} onClose={onClose} {...sheetProps}>
            {isSearchable ? (
                <SearchableOptions
                    options={options}
                    searchLabel={searchLabel}
                    renderOption={renderOption}
                />
            ) : (
                <RowGroup>{options.map(renderOption)}</RowGroup>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: GUTTER, paddingBottom: 12 },
});
