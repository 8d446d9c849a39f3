import { getMonth, type Month } from '@goodspoke/core';
import { useEffect, useRef } from 'react';
import type { Persisted } from '../store/endpoints/baseApi';
import { useNow } from './useNow';
import type { ServerData } from './useServerData';

/**
 * Withholds a stored response whose `month` has ended, and refreshes when the month changes.
 * A response with a null `month` never expires.
 */
export function useCurrentMonthData<Data extends Persisted<{ month: Month | null }>>(
  query: ServerData<Data>,
): ServerData<Data> {
  const { data, error, refreshData } = query;
  const deviceMonth = getMonth(useNow());
  const refreshedMonthRef = useRef(deviceMonth);
  useEffect(() => {
    if (refreshedMonthRef.current === deviceMonth) return;
    refreshedMonthRef.current = deviceMonth;
    void refreshData();
  }, [deviceMonth, refreshData]);

  if (!data?.month || data.month === deviceMonth) return query;
  // The server's month overrides a wrong device clock for as long as the server answers.
  const isConfirmedByServer = !error && getMonth(data.fetchedAtMs) === deviceMonth;
  return isConfirmedByServer ? query : { ...query, data: undefined };
}
