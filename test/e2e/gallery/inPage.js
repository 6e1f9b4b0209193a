// These run in the phone's page, so each stands alone.

// Opens a route over the first screen, and returns the names of all the routes that this person has.
export const openRoute = ([name, params]) => {
    const navigation = window.handset.navigationRef.current;
    const stack = navigation.getRootState();
    const [first] = stack.routes;
    const tabs = first.state?.routeNames ?? [];
    const over =
        name === first.name || tabs.includes(name) ? [] : [{ name, params, key: crypto.randomUUID() }];
    navigation.resetRoot({ ...stack, index: over.length, routes: [first, ...over] });
    if (tabs.includes(name)) {
        navigation.navigate(name);
    }
    return [...stack.routeNames.filter((route) => route !== 'Tabs'), ...tabs];
};

// A browser has no setting for large text, so this does what a phone does: it enlarges each text as it
// appears, as far as its props allow. They never reach the page, and are read from React's tree.
export const followFontScale = () => {
    const SCALE = 'var(--font-scale, 1)';
    const scaleOf = (element) => {
        const own = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
        let fiber = own?.return;
        for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
            const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
            if (allowFontScaling === false || maxFontSizeMultiplier) {
                return allowFontScaling === false ? 1 : `min(${SCALE}, ${maxFontSizeMultiplier})`;
            }
        }
        return SCALE;
    };
    const enlarge = () =>
        [...document.querySelectorAll(':is([dir="auto"], input, textarea):not([data-enlarged])')]
            .map((element) => {
                const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
                return { element, fontFamily, fontSize, lineHeight, scale: scaleOf(element) };
            })
            .forEach(({ element, fontFamily, fontSize, lineHeight, scale }) => {
                // Headers ask for the desktop's own typeface, which may be far wider than a phone's.
                element.style.fontFamily = fontFamily.replace(/system-ui, /, '');
                element.dataset.enlarged = scale;
                element.style.fontSize = `calc(${fontSize} * ${scale})`;
                // Paper's badge has a set height, and on a phone it undoes the scale of its line.
                if (!element.style.height && lineHeight !== 'normal') {
                    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
                }
            });
    new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
    enlarge();
};

export const setFontScale = (scale) => document.documentElement.style.setProperty('--font-scale', scale);

// Resolves once nothing has been added, removed or reworded for some frames, and no dialog is sliding.
export const stillness = async () => {
    const look = () =>
        `${document.body.textContent} ${document.querySelector('[aria-modal]:not([aria-hidden="true"]) [role="heading"]')?.getBoundingClientRect().top}`;
    for (let still = 0; still < 4;) {
        const before = look();
        await new Promise(requestAnimationFrame);
        still = look() === before ? still + 1 : 0;
    }
};

// A long list ends in a spinner, which stays until it is scrolled to.
export const countInSight = (elements) =>
    elements.filter(
        (each) =>
            each.checkVisibility() &&
            each.getBoundingClientRect().top < innerHeight &&
            !each.closest('[aria-hidden="true"]'),
    ).length;

// The part of the top screen or dialog that has most to scroll: how much of it is `shown` and `hidden`.
export const scrollingPart = () =>
    [
        ...(document.querySelector('[aria-modal]:not([aria-hidden="true"])') ?? document).querySelectorAll(
            'div',
        ),
    ]
        .filter((box) => box.scrollHeight > box.clientHeight && !box.closest('[aria-hidden="true"]'))
        .filter((box) => getComputedStyle(box).overflowY === 'auto')
        .map((box) => ({ shown: box.clientHeight, hidden: box.scrollHeight - box.clientHeight }))
        .sort((one, other) => other.hidden - one.hidden)[0] ?? { shown: innerHeight, hidden: 0 };
