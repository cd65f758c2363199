import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useDevice } from '../hooks/useDevice';
import { ROUTES_BY_STAGE } from './routes';

const LINK_START = /^(zoneahead:\/\/|https?:\/\/[^?#]+?\/open\/)/;

function actionFor(link, stage) {
  const linked = ROUTES_BY_STAGE[stage].filter(route => route.path);
  if (!linked.length || !LINK_START.test(link)) return undefined;
  const config = {
    screens: Object.fromEntries(linked.map(({ name, path }) => [name, path])),
  };
  try {
    const state = getStateFromPath(link.replace(LINK_START, ''), config);
    return state && getActionFromState(state, config);
  } catch {
    return undefined; // A link cut short in mid-escape leads nowhere.
  }
}

/**
 * Opens zoneahead://PATH and https://HOST/open/PATH. A link into the app waits
 * for sign-in, so call the result whenever the navigator's state changes.
 */
export function useIncomingLinks(navigation, stage) {
  const { links } = useDevice();
  const waiting = useRef(null);
  const currentStage = useRef();
  currentStage.current = stage;

  const follow = useCallback(() => {
    const link = waiting.current;
    if (!link || !navigation.isReady()) return;
    const action = actionFor(link, currentStage.current);
    if (action || !actionFor(link, 'app')) waiting.current = null;
    if (action) navigation.dispatch(action);
  }, [navigation]);

  useEffect(() => {
    function receive(link) {
      waiting.current = link ?? waiting.current;
      follow();
    }
    links.initial().then(receive);
    return links.subscribe(receive);
  }, [links, follow]);

  return follow;
}
