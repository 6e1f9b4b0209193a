// Whether what the surrounding screen shows can be marked as read now.
import { useInFront } from './useInFront.js';
import { useInView } from './useInView.js';
import { useOnline } from './useOnline.js';

export const useReading = () => [useInView(), useInFront(), useOnline()].every(Boolean);
