import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { serverUrl } from '@/constants/config';
import { newId } from '@/services/database/new-id.adapter';
import { openSqlite } from '@/services/database/sqlite.adapter';
import { openMediaFolder } from '@/services/media/media-folder.adapter';
import { watchWakeSignals } from '@/services/sync/wake-signals.adapter';
import { listStorageNames } from '@/services/workspace/storage-names.adapter';

import { SessionService } from './session.service';
import { vaultFor } from './vault.adapter';

/** The app's one session, on this device's keychain, database and network. */
export const appSession = new SessionService({
  serverUrl,
  vault: vaultFor('session'),
  signOutVault: vaultFor('sign-outs'),
  notes: AsyncStorage,
  listStorageNames,
  openDatabase: openSqlite,
  openMediaFolder,
  digest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  newId,
  watchWakeSignals,
});
