// The screen that an alert is about, as [name, params, pick]. `pick` holds the params that open one row of
// a list, which tells the news without them too.
import { routesFor } from './routes/index.js';

export const targetOf = ({ kind, params }, role) => routesFor('alerts')[kind]?.(params, role) ?? ['Inbox'];

export const isOnTop = (container, [name, params = {}]) => {
    const top = container.isReady() && container.getCurrentRoute();
    return top?.name === name && Object.entries(params).every(([key, value]) => top.params?.[key] === value);
};
