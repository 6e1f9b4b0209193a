// Scrolls a page once, just far enough to show one of its parts. Give `scroller` to the <Page>, and
// `onLayout` to a view that lies directly in it.
import { useRef } from 'react';
import { gap } from '../../theme/look.js';

export const useReveal = (wanted) => {
    const ref = useRef(null);
    const { current: known } = useRef({ wanted });
    const measure = (name) => (event) => {
        known[name] = event.nativeEvent.layout;
        const { page, part } = known;
        if (known.wanted && page && part) {
            known.wanted = false;
            const y = Math.min(part.y - gap.sm, part.y + part.height + gap.sm - page.height);
            ref.current?.scrollTo({ y: Math.max(0, y), animated: false });
        }
    };
    return { scroller: { ref, onLayout: measure('page') }, onLayout: measure('part') };
};
