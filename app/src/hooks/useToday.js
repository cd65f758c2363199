import { londonDate } from '@zoneahead/core/time/london';
import { HOUR_MS } from '@zoneahead/core/time/units';
import { useTimeInSteps } from './useMinute';

/** The date in London, whatever zone the phone is set to. */
export const useToday = () => londonDate(useTimeInSteps(HOUR_MS));
