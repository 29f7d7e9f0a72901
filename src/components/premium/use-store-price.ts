import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-stores';

type StorePrice =
  | { status: 'loading' | 'offline' | 'unavailable' }
  | { status: 'ready'; text: string };

/** Loads the price, and again when the connection returns. `retryPrice` repeats a failed load. */
export function useStorePrice(): { price: StorePrice; retryPrice: () => void } {
  const { billing, networkStatus } = useServices();
  const [price, setPrice] = useState<StorePrice>({ status: 'loading' });

  useEffect(
    () =>
      networkStatus.subscribe((isOffline) =>
        setPrice((current) => {
          if (isOffline) return { status: 'offline' };
          return current.status === 'offline' ? { status: 'loading' } : current;
        })
      ),
    [networkStatus]
  );

  const isLoading = price.status === 'loading';
  useEffect(() => {
    if (!isLoading) return undefined;
    let isCurrent = true;
    void billing.getPrice().then((text) => {
      if (isCurrent)
        setPrice(text === null ? { status: 'unavailable' } : { status: 'ready', text });
    });
    return () => {
      isCurrent = false;
    };
  }, [billing, isLoading]);

  function retryPrice(): void {
    if (price.status === 'unavailable') setPrice({ status: 'loading' });
  }

  return { price, retryPrice };
}
