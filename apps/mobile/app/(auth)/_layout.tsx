import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

const AuthLayout = (): ReactElement => (
  <Stack screenOptions={{ headerShown: false }}>
    <Stack.Screen name="sign-in" />
    <Stack.Screen name="sign-up" />
  </Stack>
);

export default AuthLayout;
