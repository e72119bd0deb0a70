import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from './Secrets';

export const deviceSecrets: Secrets = { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync };
