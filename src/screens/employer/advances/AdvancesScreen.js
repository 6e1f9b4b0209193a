// The employer's advances: requests to decide, payouts that failed, and the history.
// With a `workerId`, every advance of that one worker.
import { useState } from 'react';
import AdvanceItem from '../../../components/money/AdvanceItem.js';
import DecisionDialog from '../../../components/money/DecisionDialog.js';
import { LiveList, Page, Segments } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { advancesAskedOf, advancesOf } from '../../../services/advances.service.js';

const sizeOf = ({ rows, hasMore }) => (hasMore ? `${rows.length}+` : rows.length);

const AdvancesScreen = ({ route, navigation }) => {
    const { workerId, view: firstView = workerId ? 'history' : 'pending' } = route.params ?? {};
    const { t } = useWords();
    const { uid } = useAccount();
    const [view, setView] = useState(firstView);
    const [deciding, setDeciding] = useState(null);
    const history = workerId ? advancesOf(workerId, uid) : advancesAskedOf(uid, 'history');
    const lists = {
        pending: useList(!workerId && advancesAskedOf(uid, 'pending')),
        failed: useList(!workerId && advancesAskedOf(uid, 'failed')),
        history: useList(view === 'history' && history),
    };
    const views = [
        { value: 'pending', label: t('common.pending'), count: sizeOf(lists.pending) },
        { value: 'failed', label: t('payroll.statuses.advance.failed'), count: sizeOf(lists.failed) },
        { value: 'history', label: t('common.history') },
    ].filter(({ value, count }) => value !== 'failed' || count || view === value);

    const open = (advance) =>
        advance.status === 'requested'
            ? setDeciding({ advance, open: true })
            : navigation.navigate('AdvanceDetail', { advanceId: advance.id });

    return (
        <Page fixed header={!workerId && <Segments options={views} value={view} onChange={setView} />}>
            <LiveList
                list={lists[view]}
                renderRow={(advance) => <AdvanceItem advance={advance} onPress={() => open(advance)} />}
                empty={{
                    icon: view === 'history' ? 'fast-forward' : 'check-circle',
                    title: t(`wallet.advances.empty.${view}.title`),
                    message: t(`wallet.advances.empty.${view}.message`),
                }}
            />
            {deciding ? (
                <DecisionDialog {...deciding} onClose={() => setDeciding({ ...deciding, open: false })} />
            ) : null}
        </Page>
    );
};

export default AdvancesScreen;
