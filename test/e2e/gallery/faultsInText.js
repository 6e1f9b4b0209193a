// Runs in the phone's page, and lists what is wrong with the text of the top screen or dialog.
// `names` are people's own, which a header may cut short.
export const faultsInText = (names) => {
    const SLACK = 2;
    const UNWORDED = /\{\{|\b(undefined|null|NaN|Invalid Date)\b|\[object|^[a-z]\w+(\.[\w-]+)+$/;
    // A longer run of digits is a reference, and may break.
    const UNBREAKABLE = /[A-Za-z’']+|[+−]?¥[\d,.]*\d|(?<!\d)\d[\d:-]{1,14}(?!\d)/g;
    const ICON = /\p{Private_Use}/u;

    const boxesOf = (node, pattern) =>
        [...node.data.matchAll(pattern)].map(({ index, 0: word }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return [...range.getClientRects()];
        });
    const around = (element) => (element ? [element, ...around(element.parentElement)] : []);
    const scrolls = (element) => getComputedStyle(element).overflow.includes('auto');
    const hasEdges = (element) => {
        const { overflow, backgroundColor } = getComputedStyle(element);
        return overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
    };

    const measured = (node) => {
        const element = node.parentElement;
        const holders = around(element);
        const scroller = holders.find(scrolls);
        const cut =
            getComputedStyle(element).textOverflow === 'ellipsis' &&
            element.scrollWidth > element.clientWidth;
        return {
            node,
            cut,
            scroller,
            frames: holders.slice(0, holders.indexOf(scroller)).filter(hasEdges),
            ink: cut ? [element.getBoundingClientRect()] : boxesOf(node, /\S+/g).flat(),
        };
    };

    const middleOf = ({ top, bottom }) => (top + bottom) / 2;
    const isLevelWith = (box, other) => middleOf(box) > other.top && middleOf(box) < other.bottom;
    const isBetween = (box, { left, right }) => box.left > left - SLACK && box.right < right + SLACK;
    const isInside = (box, frame) => isBetween(box, frame) && isLevelWith(box, frame);
    const touches = (box, other) =>
        isLevelWith(box, other) && box.left < other.right - SLACK && box.right > other.left + SLACK;

    const CHECKS = {
        'is not worded': ({ node }) => UNWORDED.test(node.data),
        'overflows its box': ({ ink, frames }) =>
            frames.some((frame) => ink.some((box) => !isInside(box, frame.getBoundingClientRect()))),
        'runs off the screen': ({ ink, scroller }) =>
            !(scroller && getComputedStyle(scroller).overflowX === 'auto') &&
            ink.some((box) => !isBetween(box, { left: 0, right: innerWidth })),
        'lies over other text': (text, all) =>
            all
                .filter((other) => other !== text && other.scroller === text.scroller)
                .some(({ ink }) => ink.some((box) => text.ink.some((own) => touches(own, box)))),
        'breaks inside a word': ({ node }) =>
            boxesOf(node, UNBREAKABLE).some((parts) => parts.some((part) => !isLevelWith(part, parts[0]))),
        // A row's one-line preview is meant to be cut.
        'is cut short': ({ node, cut }) =>
            cut && !names.includes(node.data) && !node.parentElement.closest('[data-testid="list-row"]'),
    };

    // Screens and tabs underneath stay in the page.
    const shows = ({ data, parentElement: element }) =>
        data.trim() &&
        !ICON.test(data) &&
        element.checkVisibility({ opacityProperty: true }) &&
        !around(element).some((box) => box.ariaHidden === 'true' && box.offsetWidth === innerWidth);

    const nodesIn = (node) => (node instanceof Text ? [node] : [...node.childNodes].flatMap(nodesIn));
    const texts = nodesIn(document.querySelector('[aria-modal]:not([aria-hidden="true"])') ?? document.body)
        .filter(shows)
        .map(measured);
    return texts.flatMap((text) =>
        Object.keys(CHECKS)
            .filter((fault) => CHECKS[fault](text, texts))
            .map((fault) => `“${text.node.data.slice(0, 60)}” ${fault}`),
    );
};
