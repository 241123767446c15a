import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { selectIsOnline } from '../../store/connection/slice';
import Badge from '../Badge';
import TabHeader from '../TabHeader';

export default function EventsHeader() {
    const isOnline = useSelector(selectIsOnline);
    return (
        <TabHeader title="Events">
            <View style={styles.badge}>
                {isOnline && <Badge label="Live" color={COLORS.secure} />}
            </View>
        </TabHeader>
    );
}

const styles = StyleSheet.create({
    badge: { marginBottom: 7 },
});
