// One dispute or report, followed live to its outcome.
import { natureOf } from '@gongdao/functions/domain/disputes.js';
import { useState } from 'react';
import DisputeItem from '../../../components/disputes/DisputeItem.js';
import DisputeOutcome from '../../../components/disputes/DisputeOutcome.js';
import StatementDialog from '../../../components/disputes/StatementDialog.js';
import Statements from '../../../components/disputes/Statements.js';
import {
    AppText,
    Button,
    ButtonBar,
    Callout,
    ConfirmDialog,
    Loaded,
    Page,
    Section,
} from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { addToDispute, disputeById, withdrawDispute } from '../../../services/disputes.service.js';

const RECORD_ROUTES = {
    shift: ({ crewId, date }) => ['WorkCalendar', { crewId, date }],
    payslip: ({ id }) => ['PayslipDetail', { payslipId: id }],
    advance: ({ id }) => ['AdvanceDetail', { advanceId: id }],
    contract: ({ id }) => ['Contract', { contractId: id }],
};

const Dispute = ({ dispute, navigation }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const offline = !useOnline();
    const [dialog, setDialog] = useState(null);
    const close = () => setDialog(null);
    const { subject, status, openedBy } = dispute;
    const routeTo = RECORD_ROUTES[subject.kind];
    const nature = natureOf(subject);
    const buttons = (
        <ButtonBar>
            {openedBy === role ? (
                <Button
                    kind="outlined"
                    tone="text"
                    label={t('disputes.withdraw.label')}
                    disabled={offline}
                    onPress={() => setDialog('withdraw')}
                />
            ) : null}
            <Button label={t('disputes.add.title')} disabled={offline} onPress={() => setDialog('add')} />
        </ButtonBar>
    );
    return (
        <Page footer={status === 'open' ? buttons : null}>
            <Section>
                <DisputeItem
                    dispute={dispute}
                    onPress={routeTo && (() => navigation.navigate(...routeTo(subject)))}
                />
            </Section>
            {status === 'open' ? <Callout message={t(`disputes.${nature}.waiting`)} /> : null}
            <DisputeOutcome dispute={dispute} />
            <Statements dispute={dispute} />
            {nature === 'dispute' ? (
                <AppText kind="caption" centred>
                    {t('disputes.rights')}
                </AppText>
            ) : null}
            <StatementDialog
                open={dialog === 'add'}
                onClose={close}
                title={t('disputes.add.title')}
                dispute={dispute}
                service={addToDispute}
            />
            <ConfirmDialog
                open={dialog === 'withdraw'}
                onClose={close}
                title={t('disputes.withdraw.title')}
                message={t('disputes.withdraw.message')}
                label={t('disputes.withdraw.label')}
                service={withdrawDispute}
                input={{ disputeId: dispute.id }}
            />
        </Page>
    );
};

const DisputeScreen = ({ route, navigation }) => {
    const { disputeId } = route.params;
    return (
        <Loaded page read={useValue(disputeById(disputeId))}>
            {(dispute) => <Dispute dispute={dispute} navigation={navigation} />}
        </Loaded>
    );
};

export default DisputeScreen;
