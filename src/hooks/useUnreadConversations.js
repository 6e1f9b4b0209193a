// How many conversations have something unread. A few are watched; more than that are counted.
import { unreadConversationCount, unreadConversations } from '../services/messages.service.js';
import { useAccount } from './useAccount.js';
import { useValue } from './useValue.js';

const MOST_WATCHED = 5;

export const useUnreadConversations = () => {
    const account = useAccount();
    const watched = useValue(unreadConversations(account, MOST_WATCHED)).value?.length ?? 0;
    const { value: counted = 0 } = useValue(watched === MOST_WATCHED && unreadConversationCount(account), {
        refreshMs: 30_000,
    });
    return Math.max(watched, counted);
};
