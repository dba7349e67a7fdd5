/**
 * phoneSystem.android.js
 * The app's own native module, modules/phone-system.
 */

import { requireNativeModule } from "expo";

export default requireNativeModule("PhoneSystem");
