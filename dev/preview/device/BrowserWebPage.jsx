import { useEffect, useState } from 'react';
import { useDevice } from '../../../app/src/hooks/useDevice';

/** A sample partner's https://….example is answered by the loopback stand-in. */
function reachable(url) {
  const { hostname, pathname, search } = new URL(url);
  return hostname.endsWith('.example')
    ? `/control/partner/sites/${hostname}${pathname}${search}`
    : url;
}

export default function BrowserWebPage({ url, title, onLoad, onError }) {
  const { network } = useDevice();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return (
    <iframe
      title={title}
      src={reachable(url)}
      sandbox="allow-forms allow-scripts"
      referrerPolicy="no-referrer"
      onLoad={isOnline ? onLoad : onError}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
