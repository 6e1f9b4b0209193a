// A row that opens a screen, with a count of what waits there.
import { useNavigation } from '@react-navigation/native';
import { CountBadge, Item } from '../ui/index.js';

const MenuItem = ({ to, params, count, urgent, ...row }) => {
    const navigation = useNavigation();
    return (
        <Item
            trailing={<CountBadge count={count} tone={urgent ? 'bad' : 'accent'} />}
            onPress={() => navigation.navigate(to, params)}
            {...row}
        />
    );
};

export default MenuItem;
