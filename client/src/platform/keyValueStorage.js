import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Unencrypted: holds the server profile, settings and chat queue, and never a token. */
export const keyValueStorage = createAsyncStorage('cuedial');
