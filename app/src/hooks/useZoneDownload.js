import { refreshZoneTable } from '../store/slices/zoneTable';
import { useTask } from './useTask';

export const useZoneDownload = () => useTask(refreshZoneTable);
