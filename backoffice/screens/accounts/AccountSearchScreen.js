// Finds an account. Each search is logged, so it runs when it is asked for and not at each key.
import { accountSearch, MOST_LISTED } from '@gongdao/functions/domain/schemas/operator.js';
import { useState } from 'react';
import VerifyStatus from '../../../src/components/account/VerifyStatus.js';
import { ActionForm, FormText } from '../../../src/components/form/index.js';
import { Button, Item, StatusDot } from '../../../src/components/ui/index.js';
import { useList } from '../../../src/hooks/useList.js';
import { useWords } from '../../../src/hooks/useWords.js';
import { dotted } from '../../../src/utils/dotted.js';
import { spacedPhone } from '../../../src/utils/spacedPhone.js';
import ListAndDetail from '../../components/ListAndDetail.js';
import { accountsFound } from '../../operator.service.js';
import AccountRecord from './AccountRecord.js';

const AccountSearchScreen = () => {
    const { t } = useWords();
    const [search, setSearch] = useState(null);
    const found = useList(search && accountsFound(search), { pageRows: MOST_LISTED });
    const guide = search ? 'office.accounts.none' : 'office.accounts.start';
    const header = (
        <ActionForm schema={accountSearch} service={setSearch}>
            {({ submitButton }) => (
                <>
                    <FormText
                        autoFocus
                        name="typed"
                        label={t('office.accounts.search')}
                        autoComplete="off"
                        onSubmitEditing={() => submitButton.onPress()}
                    />
                    <Button icon="search" label={t('common.search')} {...submitButton} />
                </>
            )}
        </ActionForm>
    );
    return (
        <ListAndDetail
            header={header}
            list={search ? found : { ...found, state: 'ready' }}
            empty={{ icon: 'users', title: t(`${guide}.title`), message: t(`${guide}.message`) }}
            renderRow={({ name, role, phone, companyName, status, suspended }, choose) => (
                <Item
                    title={dotted(name || t('office.unnamed'), phone && spacedPhone(phone))}
                    detail={companyName || t(`account.role.${role}.name`)}
                    status={
                        suspended ? (
                            <StatusDot tone="bad" label={t('office.accounts.suspended')} />
                        ) : (
                            <VerifyStatus status={status} />
                        )
                    }
                    onPress={choose}
                />
            )}
            renderDetail={({ id }) => <AccountRecord uid={id} />}
        />
    );
};

export default AccountSearchScreen;
