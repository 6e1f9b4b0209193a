// Keeps the stored copy of a worker's Wallet up to date while the app runs, so that it reads offline
// even if its tab was never opened.
import { useAccount } from '../../hooks/useAccount.js';
import { useEarnedEverywhere } from '../../hooks/useEarned.js';
import { useValue } from '../../hooks/useValue.js';
import { payslipsOf } from '../../services/payroll.service.js';

const WalletKeeper = () => {
    const { uid } = useAccount();
    useValue(payslipsOf(uid));
    useEarnedEverywhere(uid);
    return null;
};

export default WalletKeeper;
