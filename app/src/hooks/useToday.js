import { londonDate } from '@zoneahead/core/time/london';
import { useMinute } from './useMinute';

/** The date in London, whatever zone the phone is set to. */
export const useToday = () => londonDate(useMinute());
