import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '@student-social/contract/devices';
import { Platform } from 'react-native';
import { randomId } from '@/lib/random-id';

const TOKEN_KEY = 'local-push-token';

/** With no vendor to issue a token, a random id for this install stands in its place. */
export async function registerLocalDevice(): Promise<Device> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${randomId()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  console.info('Registered for local notifications. Nothing is delivered while the app is closed.');
  return { token, platform: Platform.OS as Device['platform'] };
}
