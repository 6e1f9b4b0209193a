// Keeps the stored copy of a worker's Wallet up to date while the app runs, so that it reads offline
// even if its tab was never opened.
import { useAccount } from '../../hooks/useAccount.js';
import { useEarnedEverywhere } from '../../hooks/useEarned.js';
import { useValue } from '../../hooks/useValue.js';
import { followedEmployersOf } from '../../services/crew.service.js';
import { payslipsOf } from '../../services/payroll.service.js';
import { headOf } from '../../services/sources.service.js';

// Every start pays for these reads, so only the newest rows are renewed.
const NEWEST_PAYSLIPS = 5;

const WalletKeeper = () => {
    const { uid } = useAccount();
    useValue(headOf(payslipsOf(uid), NEWEST_PAYSLIPS));
    useEarnedEverywhere(uid, followedEmployersOf);
    return null;
};

export default WalletKeeper;
