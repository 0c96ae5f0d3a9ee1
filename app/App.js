import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useState } from 'react';

import AppRoot from './src/navigation/AppRoot';
import { createSessionStore } from './src/stores/sessionStore';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

// Android mounts the app again in the same JavaScript runtime when it recreates the activity. A
// second store would open the database again and run a second sync.
const sessionStores = new WeakMap();

function getSessionStore(services) {
  if (!sessionStores.has(services)) sessionStores.set(services, createSessionStore(services));
  return sessionStores.get(services);
}

/** `services` holds the device adapters; index.js lists them. */
export default function App({ services }) {
  const [sessionStore] = useState(() => getSessionStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error, the system font is used.
  if (!areFontsLoaded && !fontError) return null;

  return <AppRoot services={services} sessionStore={sessionStore} />;
}
