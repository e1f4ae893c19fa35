import type { SecureStorage } from '@/services/storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export function createSecureStorage(): SecureStorage {
  return { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
}
