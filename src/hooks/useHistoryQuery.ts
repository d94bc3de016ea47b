import { useEffect, useState } from 'react';
import { useEnergyStore } from '@/stores/context';

/** `data` is null until the first read succeeds. */
export type QueryResult<Data> = { data: Data | null; hasFailed: boolean };

/** Runs `readData`, which must be memoized, now and whenever stored history changes. */
export function useHistoryQuery<Data>(readData: () => Promise<Data>): QueryResult<Data> {
  const revision = useEnergyStore((state) => state.revision);
  const [result, setResult] = useState<QueryResult<Data>>({ data: null, hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    readData().then(
      (data) => isCurrent && setResult({ data, hasFailed: false }),
      () => isCurrent && setResult({ data: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [readData, revision]);

  return result;
}
