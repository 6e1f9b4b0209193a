import { addToDispute, withdrawDispute } from './followUp.js';
import { openDispute } from './openDispute.js';

export default { calls: { open: openDispute, add: addToDispute, withdraw: withdrawDispute } };
