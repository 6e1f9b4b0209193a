// The inbox. Every area writes to it through addAlert.js.
import { textUnread } from './textUnread.js';

export default { sweeps: [textUnread] };
