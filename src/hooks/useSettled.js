// A value once it has stopped changing, so that a search does not query on every keystroke.
import { useEffect, useState } from 'react';

export const useSettled = (value, afterMs = 250) => {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), afterMs);
        return () => clearTimeout(timer);
    }, [value, afterMs]);
    return settled;
};
