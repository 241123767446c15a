import { Children } from 'react';
import { View } from 'react-native';
import GroupItem from './GroupItem';

/** A card of rows with dividers. */
export default function RowGroup({ children }) {
    const rows = Children.toArray(children);
    return (
        <View>
            {rows.map((row, index) => (
                <GroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
                    {row}
                </GroupItem>
            ))}
        </View>
    );
}
