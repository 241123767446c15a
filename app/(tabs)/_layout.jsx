import { Tabs } from 'expo-router/js-tabs';
import FloatingTabBar from '../../components/FloatingTabBar';

export default function TabsLayout() {
    return (
        <Tabs
            initialRouteName="index"
            backBehavior="initialRoute"
            screenOptions={{ headerShown: false }}
            tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
        >
            <Tabs.Screen name="events" />
            <Tabs.Screen name="index" />
            <Tabs.Screen name="settings" />
        </Tabs>
    );
}
