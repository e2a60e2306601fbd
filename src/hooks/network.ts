import {useEffect, useState} from 'react';
import {useCore} from '../contexts/CoreContext';

/** `undefined` until the first reading arrives. */
export function useIsOnline(): boolean | undefined {
  const {network} = useCore().services;
  const [isOnline, setIsOnline] = useState<boolean>();
  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}
