import { useEffect, useState } from 'react';

const COOLDOWN_MS = 600;

/** For a control whose tap puts a different action at the same position: disable it while `isCoolingDown`. */
export function useTapCooldown() {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) return;
    const timeout = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timeout);
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
