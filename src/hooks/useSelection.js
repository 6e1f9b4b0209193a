// The ids ticked in a list, for an action on many rows.
import { useState } from 'react';
import { toggled } from '../utils/toggled.js';

export const useSelection = (initial = []) => {
    const [ids, set] = useState(initial);
    return {
        ids,
        set,
        has: (id) => ids.includes(id),
        toggle: (id) => set((current) => toggled(current, id)),
        clear: () => set([]),
    };
};
