// The worker's tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { badgeText } from '../components/ui/CountBadge.js';
import { Icon } from '../components/ui/index.js';
import { useUnreadConversations } from '../hooks/useUnreadConversations.js';
import { useUnreadAlertCount } from '../hooks/useUnreadAlerts.js';
import { useWords } from '../hooks/useWords.js';
import { hue } from '../theme/look.js';
import { HEADER_LOOK } from './headerLook.js';
import { routesFor } from './routes/index.js';
import { useFirstTab } from './useFirstTab.js';

const Tabs = createBottomTabNavigator();

const ORDER = ['Jobs', 'Work', 'Wallet', 'Messages', 'Me'];
const BAR_HEIGHT = 60;

const WorkerTabsNavigator = () => {
    const { t } = useWords();
    const { bottom } = useSafeAreaInsets();
    const waiting = { Work: useUnreadAlertCount(), Messages: useUnreadConversations() };
    const tabs = Object.entries(routesFor('tabs')).sort(
        ([one], [other]) => ORDER.indexOf(one) - ORDER.indexOf(other),
    );
    return (
        <Tabs.Navigator
            initialRouteName={useFirstTab()}
            backBehavior="initialRoute"
            screenOptions={{
                ...HEADER_LOOK,
                tabBarHideOnKeyboard: true,
                tabBarAllowFontScaling: false,
                tabBarInactiveTintColor: hue.caption,
                tabBarLabelStyle: styles.label,
                tabBarBadgeStyle: styles.badge,
                tabBarStyle: { height: BAR_HEIGHT + bottom },
            }}
        >
            {tabs.map(([name, { screen, title, icon, options }]) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    getComponent={screen}
                    options={{
                        title: t(title),
                        tabBarBadge: badgeText(waiting[name]),
                        tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
                        ...options,
                    }}
                />
            ))}
        </Tabs.Navigator>
    );
};

const styles = StyleSheet.create({
    // It may use its tab's padding, which "Messages" needs on a small phone.
    label: { maxWidth: 96, marginHorizontal: -5, fontSize: 11, lineHeight: 16, fontWeight: '600' },
    badge: { marginEnd: -7, fontSize: 12, fontWeight: '600' },
});

export default WorkerTabsNavigator;
