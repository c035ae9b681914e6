import { Stack } from 'expo-router';

/** A stack of its own, so that signing in closes all of its screens at once. */
export function AuthLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
