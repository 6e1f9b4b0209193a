// A button that fetches a PDF or a spreadsheet and opens the share sheet on it.
//   paper   'contract', 'payslip', 'proof', 'wageLedger' or 'attendanceSheet'
//   input   which one, such as { payslipId }
//   about   what follows the paper's name in the file's name
import { useAction } from '../../hooks/useAction.js';
import { useWords } from '../../hooks/useWords.js';
import {
    shareAttendanceSheet,
    shareContract,
    sharePayslip,
    shareProofOfWork,
    shareWageLedger,
} from '../../services/paper.service.js';
import { ActionButton } from '../ui/index.js';

const SERVICES = {
    contract: shareContract,
    payslip: sharePayslip,
    proof: shareProofOfWork,
    wageLedger: shareWageLedger,
    attendanceSheet: shareAttendanceSheet,
};

const PaperButton = ({ paper, input, about, ...button }) => {
    const { t, language } = useWords();
    const action = useAction(SERVICES[paper]);
    const name = [t(`contracts.paper.${paper}.file`), ...about].join(' ');
    return (
        <ActionButton
            kind="outlined"
            icon="download"
            label={t(`contracts.paper.${paper}.save`)}
            action={action}
            input={{ ...input, language, name }}
            {...button}
        />
    );
};

export default PaperButton;
