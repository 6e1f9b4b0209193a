// The action behind the check-in button. While it runs, `crew` and `punches` stay as they were, so
// that the screen shows no punch as made before it is known to be sent or saved.
import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { makePunch } from '../../../store/punching.js';
import { announce } from '../../../utils/announce.js';

export const usePunchAction = (latest, lookAgain) => {
    const { t } = useWords();
    const dispatch = useDispatch();
    const action = useAction((input) => dispatch(makePunch(input)), {
        verified: true,
        offline: true,
        inline: true,
        onDone: (reply) =>
            announce('good', reply ? t(`checkIn.done.${reply.type}`, { at: reply.at }) : t('checkIn.saved')),
        onRefused: lookAgain,
    });
    const shown = useRef(latest);
    if (!action.busy) {
        shown.current = latest;
    }
    return { action, ...shown.current };
};
