// A person's contracts, newest first. An employer can search them by the worker's name.
import { useState } from 'react';
import ContractItem from '../../../components/contracts/ContractItem.js';
import { LiveList, Page, SearchBox, Segments } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { useWords } from '../../../hooks/useWords.js';
import { contractsOf } from '../../../services/contracts.service.js';

const VIEWS = { all: null, sent: ['sent'], signed: ['signed'], closed: ['declined', 'void'] };

const ContractsScreen = () => {
    const { t } = useWords();
    const account = useAccount();
    const [view, setView] = useState('all');
    const [typed, setTyped] = useState('');
    const found = useNameSearch(typed, (nameFilter) =>
        contractsOf(account, { statuses: VIEWS[view], nameFilter }),
    );
    const header = (
        <>
            {account.role === 'employer' ? (
                <SearchBox label={t('common.crewPicker.search')} value={typed} onChange={setTyped} />
            ) : null}
            <Segments
                value={view}
                onChange={setView}
                options={Object.keys(VIEWS).map((value) => ({ value, label: t(`contracts.views.${value}`) }))}
            />
        </>
    );
    return (
        <Page fixed header={header}>
            <LiveList
                {...found}
                renderRow={(contract) => <ContractItem contract={contract} />}
                empty={{
                    icon: 'file-text',
                    title: t(`contracts.empty.${view}`),
                    message: t(`contracts.empty.${account.role}`),
                }}
            />
        </Page>
    );
};

export default ContractsScreen;
