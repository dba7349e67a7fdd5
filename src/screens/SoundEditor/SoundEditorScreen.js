/**
 * SoundEditorScreen.js
 * Makes a sound, perhaps from an `idea`, or with a `soundId` changes or deletes
 * one. Given several files, it makes a sound of each.
 */

import { useLayoutEffect, useState } from "react";

import ManySounds from "./ManySounds";
import OneSound from "./OneSound";

export default function SoundEditorScreen({ navigation, route }) {
  const [files, setFiles] = useState(null);
  useLayoutEffect(() => {
    // On an iPhone, dragging the start handle would swipe the screen away.
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  const props = { navigation, ...route.params };
  return files ? (
    <ManySounds {...props} files={files} />
  ) : (
    <OneSound {...props} onMany={setFiles} />
  );
}
