// Where the handset is set to be. While it is `indoors`, only a coarse read gets a fix.
import { handset } from '../handset.js';

export const position = {
    read: async ({ precise }) =>
        precise && handset.get().indoors ? { fault: 'timeout' } : handset.get().position,
    watch: (onFix) => handset.follow('position', (fix) => handset.get().indoors || onFix(fix)),
};
