import { useCallback, useEffect, useState } from 'react';

import { useAppContext } from '../../app-context';

export type Price = { status: 'loading' | 'unreachable' } | { status: 'ready'; text: string };

/** The App Store's localized price. The app has none of its own to fall back on. */
export function usePrice() {
  const { billing } = useAppContext();
  const [price, setPrice] = useState<Price>({ status: 'loading' });

  const requestPrice = useCallback(() => {
    billing.getPrice().then(
      (text) => setPrice({ status: 'ready', text }),
      () => setPrice({ status: 'unreachable' }),
    );
  }, [billing]);
  useEffect(requestPrice, [requestPrice]);

  function reloadPrice() {
    setPrice({ status: 'loading' });
    requestPrice();
  }
  return { price, reloadPrice };
}
