import { Tabs } from 'expo-router/js-tabs';
import TabBar from '../../components/TabBar';

export default function TabsLayout() {
    return (
        <Tabs
            initialRouteName="index"
            backBehavior="initialRoute"
            screenOptions={{ headerShown: false }}
            tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        >
            <Tabs.Screen name="events" />
            <Tabs.Screen name="index" />
            <Tabs.Screen name="settings" />
        </Tabs>
    );
}
