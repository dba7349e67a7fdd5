/**
 * loadedOnUse.jsx
 * As React's `lazy`, but shown as soon as it has loaded: React holds back what
 * has been suspended for 300 ms.
 */

import { useEffect, useState } from "react";

export default function loadedOnUse(load) {
  let known = null;
  return function Loaded(props) {
    const [loaded, setLoaded] = useState(known);
    useEffect(() => {
      load().then(
        (module) => setLoaded((known = module)),
        (error) => setLoaded({ error }),
      );
    }, []);
    if (loaded?.error) throw loaded.error;
    return loaded && <loaded.default {...props} />;
  };
}
