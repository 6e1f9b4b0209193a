// A count on the Dashboard. Counts cannot be listened to, and this screen stays open all day.
import { MINUTE_MS } from '@gongdao/functions/domain/dates.js';
import { useValue } from '../../../hooks/useValue.js';
import { forBadge } from '../../../services/sources.service.js';

export const useDashboardCount = (source) => useValue(source, { refreshMs: MINUTE_MS }).value;

export const useQueueCount = (source) => useDashboardCount(forBadge(source));
