// A worker whom the phone knows to have work today opens the app to punch, so it starts on Work.
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useDevice } from '../context/OutsideContext.js';
import { employersOf } from '../services/crew.service.js';
import { selectStoredCopy } from '../store/storedCopies.js';

export const useFirstTab = () => {
    const store = useStore();
    const { clock } = useDevice();
    const [tab] = useState(() => {
        const state = store.getState();
        const crews = selectStoredCopy(state, employersOf(state.session.uid).key) ?? [];
        return crews.some((crew) => crew.openShift || termsOn(crew, chinaDate(clock.now())))
            ? 'Work'
            : 'Jobs';
    });
    return tab;
};
