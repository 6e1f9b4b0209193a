// A row that opens someone's account.
import MenuItem from '../../src/components/home/MenuItem.js';
import { useWords } from '../../src/hooks/useWords.js';

const AccountLink = ({ uid, role, name, ...row }) => {
    const { t } = useWords();
    return (
        <MenuItem
            to="account"
            params={{ uid }}
            icon={role === 'employer' ? 'briefcase' : 'user'}
            title={name || t('office.unnamed')}
            {...row}
        />
    );
};

export default AccountLink;
