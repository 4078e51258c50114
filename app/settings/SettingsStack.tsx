import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { AppearanceSettings } from "./AppearanceSettings";
import { ExportAll } from "./ExportAll";
import { ImportLinks } from "./ImportLinks";
import { PrivacyFacts } from "./PrivacyFacts";
import { ReaderDefaults } from "./ReaderDefaults";
import { RestoreExport } from "./RestoreExport";
import type { SettingsRoutes } from "./routes";
import { SettingsIndex } from "./SettingsIndex";
import { StorageUsed } from "./StorageUsed";

const Stack = createNativeStackNavigator<SettingsRoutes>();

export function SettingsStack(): ReactNode {
  const animation = useReducedMotion() ? "fade" : "slide_from_right";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Index" component={SettingsIndex} />
      <Stack.Screen name="Appearance" component={AppearanceSettings} />
      <Stack.Screen name="ReaderDefaults" component={ReaderDefaults} />
      <Stack.Screen name="Storage" component={StorageUsed} />
      <Stack.Screen name="Import" component={ImportLinks} />
      <Stack.Screen name="Export" component={ExportAll} />
      <Stack.Screen name="Restore" component={RestoreExport} />
      <Stack.Screen name="Privacy" component={PrivacyFacts} />
    </Stack.Navigator>
  );
}
