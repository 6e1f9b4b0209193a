import { apply } from './apply.js';

export default { calls: { apply } };
