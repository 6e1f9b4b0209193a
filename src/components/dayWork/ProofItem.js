// A row whose button saves the proof of work under a signed contract.
import PaperButton from '../paper/PaperButton.js';
import { Item } from '../ui/index.js';

const ProofItem = ({ contract: { id: contractId, workerName, values }, ...row }) => (
    <Item
        {...row}
        trailing={<PaperButton paper="proof" input={{ contractId }} about={[workerName, values.startDate]} />}
    />
);

export default ProofItem;
