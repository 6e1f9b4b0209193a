// One payroll run: a draft to check and confirm, and after that its payouts.
import { Loaded } from '../../../components/ui/index.js';
import { useValue } from '../../../hooks/useValue.js';
import { runById } from '../../../services/payroll.service.js';
import RunDraft from './RunDraft.js';
import RunPayouts from './RunPayouts.js';

const PayrollRunScreen = ({ route }) => (
    <Loaded page read={useValue(runById(route.params.runId))}>
        {(run) =>
            run.status === 'draft' ? (
                <RunDraft key={run.id} run={run} />
            ) : (
                <RunPayouts key={run.id} run={run} />
            )
        }
    </Loaded>
);

export default PayrollRunScreen;
