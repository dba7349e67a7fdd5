/**
 * useMade.js
 * Something that the audio worker makes, kept in step with what it is made from.
 */

import { useEffect, useRef, useState } from "react";

import { showError } from "../store/notices.js";

/**
 * Gives the result of the latest `make`, a memoised async function, or null
 * before the first. One is made at a time, so a drag never builds a queue.
 */
export default function useMade(make) {
  const [made, setMade] = useState(null);
  const queue = useRef(Promise.resolve());
  useEffect(() => {
    let wanted = true;
    queue.current = queue.current
      .then(async () => wanted && setMade(await make()))
      .catch(showError);
    return () => (wanted = false);
  }, [make]);
  return made;
}
