import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/use-session';
import { useEngine } from '../../providers/services';
import { coalesce } from './coalesce';
import type { Reports } from './reports';

/**
 * What `read` gives, read again whenever the reports change. Undefined until the first reading,
 * and again after a change of account, so one person's reports never show to the next.
 */
export function useReportsReading<Value>(read: (reports: Reports) => Promise<Value>) {
  const { reports } = useEngine();
  const viewerId = useSession().user?.id;
  const [reading, setReading] = useState<{ viewerId: string | undefined; value: Value }>();

  useEffect(() => {
    let isWanted = true;
    const reread = coalesce(async () => {
      try {
        const value = await read(reports);
        if (isWanted) setReading((held) => replaceEqualDeep(held, { viewerId, value }));
      } catch (error) {
        // Thrown while rendering, it reaches the failure screen, which still gives the hotline.
        setReading(() => {
          throw error;
        });
      }
    });
    void reread();
    const stop = reports.subscribe(() => void reread());
    return () => {
      isWanted = false;
      stop();
    };
  }, [reports, viewerId, read]);

  // What was read while signed out has no owner, so anyone may see it.
  return (reading?.viewerId ?? viewerId) === viewerId ? reading?.value : undefined;
}
