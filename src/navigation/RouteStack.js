// A native stack of the given routes. Each screen's module is first run when the screen opens.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useWords } from '../hooks/useWords.js';
import { HEADER_LOOK } from './headerLook.js';

const Stack = createNativeStackNavigator();

const RouteStack = ({ routes, first }) => {
    const { t } = useWords();
    return (
        <Stack.Navigator initialRouteName={first} screenOptions={HEADER_LOOK}>
            {Object.entries(routes).map(([name, { screen, title, options }]) => (
                <Stack.Screen
                    key={name}
                    name={name}
                    getComponent={screen}
                    options={{ title: t(title ?? 'common.appName'), headerShown: Boolean(title), ...options }}
                />
            ))}
        </Stack.Navigator>
    );
};

export default RouteStack;
