// Wages and advances that did not arrive, however far down their lists they have gone since.
import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { failedAdvanceOf, failedPayslipOf } from '../../../services/wallet.service.js';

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

const FailedPayouts = () => {
    const { uid } = useAccount();
    const [payslip] = useList(failedPayslipOf(uid)).rows;
    const [advance] = useList(failedAdvanceOf(uid)).rows;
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
