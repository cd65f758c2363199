import { appState } from './appState';
import DatePicker from './DatePicker';
import { driveKeeper } from './driveKeeper';
import { directions, review, share } from './handoffs';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { links } from './links';
import { location } from './location';
import MapCanvas from './map/MapCanvas';
import { network } from './network';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { speech } from './speech';
import { storage } from './storage';
import WebPage from './WebPage';

/** The device contract of docs/architecture.md, on a real phone. */
export const phoneDevice = {
  appState,
  DatePicker,
  directions,
  driveKeeper,
  haptics,
  keychain,
  links,
  location,
  MapCanvas,
  network,
  notifier,
  permissions,
  review,
  share,
  speech,
  storage,
  WebPage,
};
