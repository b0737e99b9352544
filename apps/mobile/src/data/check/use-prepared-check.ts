import { readCode } from '@consumer-safety/core/check/read-code';
import { useEffect } from 'react';
import { queryClient } from '../api/query-client.ts';
import { checkOnDevice } from './check-on-device.ts';
import { deviceCheck } from './use-check.ts';

const ANY_BARCODE = '0000000000000';
const ANY_NAME = '유모차';

/** Does the device's part of a check while its code is still being typed or aimed at. Nothing is sent. */
export function usePreparedCheck(typed: string): void {
  useEffect(() => {
    // Opens the files that every check reads, and then the lexicon that a name needs.
    checkOnDevice(readCode(ANY_BARCODE))
      .then(() => checkOnDevice(readCode(ANY_NAME)))
      .catch(() => undefined);
  }, []);

  useEffect(() => {
    const code = readCode(typed);
    if (code.kind === 'certificate' || (code.kind === 'barcode' && code.whole))
      void queryClient.prefetchQuery(deviceCheck(code));
  }, [typed]);
}
