// A conversation's `messages`, newest first, led by those that are still on their way. What shows is marked read.
import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { useBackend } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useReading } from '../../../hooks/useReading.js';
import { useValue } from '../../../hooks/useValue.js';
import { conversationById, markConversationRead, messagesIn } from '../../../services/messages.service.js';
import { messagesDropped, selectOutgoing } from '../../../store/outbox.js';

const useReadMark = (applicationId, upTo) => {
    const backend = useBackend();
    const { role } = useAccount();
    const unread = useValue(conversationById(applicationId)).value?.unread[role];
    const reading = useReading();
    useEffect(() => {
        if (reading && unread && upTo) {
            // If this is lost, the count stays until the next look.
            markConversationRead({ applicationId, upTo }, { backend }).catch(() => {});
        }
    }, [applicationId, backend, reading, unread, upTo]);
};

export const useThread = (applicationId) => {
    const dispatch = useDispatch();
    const store = useStore();
    const list = useList(messagesIn(applicationId));
    const outgoing = useSelector(
        (state) => selectOutgoing(state).filter((message) => message.applicationId === applicationId),
        shallowEqual,
    );
    const hasArrived = ({ id }) => list.rows.some((row) => row.id === id);
    useReadMark(applicationId, list.rows[0]?.sentAt);

    useEffect(() => {
        if (outgoing.some(hasArrived)) {
            dispatch(messagesDropped(outgoing.filter(hasArrived)));
        }
    });
    // What was sent while the thread was closed may lie beyond its first page by now.
    useEffect(() => {
        dispatch(messagesDropped(selectOutgoing(store.getState()).filter(({ state }) => state === 'sent')));
    }, [dispatch, store]);

    return {
        list,
        messages: [...outgoing.filter((message) => !hasArrived(message)).reverse(), ...list.rows],
    };
};
