// Dialogs take turns, because iOS shows nothing of one that opens while its sibling is still there, and
// freezes when one goes before its child. Among siblings the latest to open has the turn.
import { createContext, useContext, useId, useLayoutEffect, useState, useSyncExternalStore } from 'react';

// The dialogs with one parent: those `asking` to show, and those `present` on the screen.
const newSiblings = () => {
    const listeners = new Set();
    const ids = { asking: [], present: [] };
    const change = (list, next) => {
        ids[list] = next;
        listeners.forEach((listener) => listener());
    };
    return {
        ids,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        enter(list, id) {
            change(list, [...ids[list], id]);
            return () =>
                change(
                    list,
                    ids[list].filter((other) => other !== id),
                );
        },
    };
};

const Parent = createContext({ siblings: newSiblings(), leaving: false });

// `active` is false from the moment that the dialog starts to go; `visible` lasts until its children have gone.
export const useDialogTurn = (open) => {
    const id = useId();
    const { siblings, leaving } = useContext(Parent);
    const [offspring] = useState(newSiblings);
    const asking = open && !leaving;
    useLayoutEffect(() => (asking ? siblings.enter('asking', id) : undefined), [asking, siblings, id]);
    const hasTurn = useSyncExternalStore(
        siblings.subscribe,
        () => siblings.ids.asking.at(-1) === id && siblings.ids.present.every((other) => other === id),
    );
    const hasChild = useSyncExternalStore(offspring.subscribe, () => offspring.ids.present.length > 0);
    const active = asking && hasTurn;
    return { id, siblings, offspring, active, covered: hasChild, visible: active || hasChild };
};

// Goes inside the modal, which keeps it mounted until the system has really taken the dialog away.
export const OnTurn = ({ turn: { id, siblings, offspring, active }, children }) => {
    useLayoutEffect(() => siblings.enter('present', id), [siblings, id]);
    return <Parent value={{ siblings: offspring, leaving: !active }}>{children}</Parent>;
};
