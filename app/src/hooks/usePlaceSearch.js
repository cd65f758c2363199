import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SHORTEST_SEARCH } from '@zoneahead/core/schemas/place';
import {
  labelPoint,
  locateRoughly,
  placePicked,
  recentsCleared,
  searchPlaces,
  selectRecentPlaces,
} from '../store/slices/places';
import { useRemote } from './useRemote';
import { useTask } from './useTask';

const TYPING_PAUSE_MS = 180;

/** Matches for `typed` at each pause, favouring those `around` a place or the driver. */
export function usePlaceSearch(typed, around) {
  const text = typed.trim();
  const [asked, setAsked] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const here = useRemote(locateRoughly, around ? null : {}).data ?? null;
  const near = around ? { lat: around.lat, lng: around.lng } : here;
  const { data, fault, isLoading, retry } = useRemote(
    searchPlaces,
    asked.length >= SHORTEST_SEARCH ? { text: asked, near } : null,
  );
  return {
    isSearching: text.length >= SHORTEST_SEARCH,
    isLoading: isLoading || asked !== text,
    matches: data ?? [],
    near,
    fault,
    retry,
  };
}

export function useRecentPlaces() {
  const dispatch = useDispatch();
  return {
    recents: useSelector(selectRecentPlaces),
    remember: place => dispatch(placePicked(place)),
    clear: () => dispatch(recentsCleared()),
  };
}

export const usePointLabel = onDone => useTask(labelPoint, { onDone });
