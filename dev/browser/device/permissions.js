// Permissions, as the handset is set to answer.
import { handset } from '../handset.js';

const answer = async (name) => handset.get().permissions[name] ?? 'granted';

export const permissions = {
    check: answer,
    request(name) {
        handset.set({ lastAsked: name });
        return answer(name);
    },
    openSettings: async () => handset.set({ settingsOpened: handset.get().settingsOpened + 1 }),
};
