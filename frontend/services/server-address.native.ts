import Constants from 'expo-constants';

/** Set with `API_URL` when the app is built. */
export const SERVER_URL = String(Constants.expoConfig?.extra?.apiUrl ?? 'http://localhost:3000').replace(/\/+$/, '');
