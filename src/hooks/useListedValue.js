// Reads one document, with its row in a list's stored copy standing in until the server answers.
// So whatever a stored list shows also opens offline.
import { useSelector } from 'react-redux';
import { selectStoredCopy } from '../store/storedCopies.js';
import { useValue } from './useValue.js';

export const useListedValue = (source, listSource, id) => {
    const read = useValue(source);
    const listed = useSelector((state) =>
        selectStoredCopy(state, listSource.key)?.find((row) => row.id === id),
    );
    return listed && !read.fresh ? { ...read, value: listed, state: 'ready' } : read;
};
