/**
 * App.js
 * The app's root: it loads what is stored, and declares every screen.
 */

import "@expo/metro-runtime";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import ErrorBoundary from "react-native-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { isLight } from "./core/board/colours";
import { screenHistory } from "./src/device/system/screenHistory";
import ActivityScreen from "./src/screens/Activity/ActivityScreen";
import BoardScreen from "./src/screens/Board/BoardScreen";
import GroupsScreen from "./src/screens/Groups/GroupsScreen";
import GroupSettingsScreen from "./src/screens/GroupSettings/GroupSettingsScreen";
import ImportScreen from "./src/screens/Import/ImportScreen";
import MoveGroupScreen from "./src/screens/MoveGroup/MoveGroupScreen";
import NewGroupScreen from "./src/screens/NewGroup/NewGroupScreen";
import PacksScreen from "./src/screens/Packs/PacksScreen";
import ReachabilityScreen from "./src/screens/Reachability/ReachabilityScreen";
import RecentlyDeletedScreen from "./src/screens/RecentlyDeleted/RecentlyDeletedScreen";
import RenameGroupScreen from "./src/screens/RenameGroup/RenameGroupScreen";
import SettingsScreen from "./src/screens/Settings/SettingsScreen";
import ShareGroupScreen from "./src/screens/ShareGroup/ShareGroupScreen";
import SoundEditorScreen from "./src/screens/SoundEditor/SoundEditorScreen";
import FailurePage from "./src/shell/FailurePage";
import { followOpenings } from "./src/shell/followOpenings";
import GroupsHeader from "./src/shell/GroupsHeader";
import ScreenFrame from "./src/shell/ScreenFrame";
import ScreenHeader from "./src/shell/ScreenHeader";
import ToastHost from "./src/shell/ToastHost";
import { useAppStore } from "./src/store/appStore";
import { startApp, tidyUp } from "./src/store/startApp";
import { navigationRef } from "./src/utils/navigation";
import { themedStyles, ThemeProvider, useColors } from "./src/utils/theme";

const Stack = createNativeStackNavigator();

const header = (props) => <ScreenHeader {...props} />;

// A group's name stays out of the browser's history.
const documentTitle = { formatter: () => "Group Soundboard" };

function Screens() {
  const styles = useStyles();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (!ready) return;
    tidyUp();
    return followOpenings();
  }, [ready]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={screenHistory}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ header, contentStyle: styles.screen }}
        screenLayout={(props) => <ScreenFrame {...props} />}
      >
        <Stack.Screen
          name="Groups"
          component={GroupsScreen}
          options={{ header: (props) => <GroupsHeader {...props} /> }}
        />
        <Stack.Screen name="New group" component={NewGroupScreen} />
        <Stack.Screen
          name="Board"
          component={BoardScreen}
          options={{ wide: true }}
        />
        <Stack.Screen name="Sound editor" component={SoundEditorScreen} />
        <Stack.Screen name="Packs" component={PacksScreen} />
        <Stack.Screen name="Share group" component={ShareGroupScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Group settings" component={GroupSettingsScreen} />
        <Stack.Screen name="Rename group" component={RenameGroupScreen} />
        <Stack.Screen
          name="Recently deleted"
          component={RecentlyDeletedScreen}
        />
        <Stack.Screen name="Move group" component={MoveGroupScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Can I be reached?" component={ReachabilityScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function Root() {
  const colors = useColors();
  const styles = useStyles();
  const [fontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_700Bold,
  });
  const loaded = useAppStore((state) => state.loaded);
  const loadError = useAppStore((state) => state.loadError);
  useEffect(() => void startApp(), []);
  const topColor = loadError ? colors.background : colors.header;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style={isLight(topColor) ? "dark" : "light"} />
        {loadError && <FailurePage error={loadError} resetError={startApp} />}
        {loaded && (fontsLoaded || fontError) && (
          <ErrorBoundary FallbackComponent={FailurePage}>
            <Screens />
          </ErrorBoundary>
        )}
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export default function App() {
  return (
    <ThemeProvider>
      <Root />
    </ThemeProvider>
  );
}

const useStyles = themedStyles((colors) =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background },
    screen: { backgroundColor: colors.background },
  }),
);
