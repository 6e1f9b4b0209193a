// An alert's title and body. A kind from a newer server gets general words.
export const alertWords = ({ kind, params }, t) => {
    // A copy, since i18next writes to the values of a nested string, and the store freezes them.
    const words = (part) =>
        t([`alertKinds.${kind}.${part}`, `alerts.unknown.${part}`], {
            replace: { ...params },
            count: params.count,
        });
    return { title: words('title'), body: words('body') };
};
