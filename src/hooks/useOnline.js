// Whether the server can be reached.
import { useSelector } from 'react-redux';
import { selectOnline } from '../store/connectivity.js';

export const useOnline = () => useSelector(selectOnline);
