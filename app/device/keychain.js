import * as Keychain from 'react-native-keychain';
import { storage } from './storage';

const ITEM = { service: 'uk.co.zoneahead.sign-in' };

// iOS keeps the keychain when the app is deleted. This mark goes with the app,
// so a fresh install never opens as the last driver.
const WRITTEN_MARK = 'zoneahead/device/keychain-written';

export const keychain = {
  async read() {
    if (!(await storage.getItem(WRITTEN_MARK))) return null;
    const item = await Keychain.getGenericPassword(ITEM);
    return item ? item.password : null;
  },
  async write(text) {
    await Keychain.setGenericPassword('driver', text, {
      ...ITEM,
      // A token may be renewed while the phone is locked in a drive.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await storage.setItem(WRITTEN_MARK, 'yes');
  },
  clear: () => Keychain.resetGenericPassword(ITEM),
};
