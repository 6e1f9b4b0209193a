// Wages and advances that did not arrive, however far down their lists they have gone since.
import { STOPPED } from '@gongdao/functions/domain/pay/payoutAccount.js';
import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { someFailedAdvancesOf, someFailedPayslipsOf } from '../../../services/wallet.service.js';

const Failed = ({ kind, amountFen, to }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    return (
        <Callout
            tone="bad"
            title={t(`alertKinds.${kind}.title`, { amountFen })}
            link={{ label: t('wallet.payout.seeWhy'), onPress: () => navigation.navigate(...to) }}
        />
    );
};

// One is enough to show, since sending it again sends all that are not stopped.
const mostPressingOf = ({ rows }) => rows.find(({ payoutFailure }) => payoutFailure !== STOPPED) ?? rows[0];

const FailedPayouts = () => {
    const { uid } = useAccount();
    const payslip = mostPressingOf(useList(someFailedPayslipsOf(uid)));
    const advance = mostPressingOf(useList(someFailedAdvancesOf(uid)));
    return (
        <>
            {payslip ? (
                <Failed
                    kind="wages-failed"
                    amountFen={payslip.netFen}
                    to={['PayslipDetail', { payslipId: payslip.id }]}
                />
            ) : null}
            {advance ? (
                <Failed
                    kind="advance-failed"
                    amountFen={advance.amountFen}
                    to={['AdvanceDetail', { advanceId: advance.id }]}
                />
            ) : null}
        </>
    );
};

export default FailedPayouts;
