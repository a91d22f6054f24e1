import {useEffect, useState} from 'react';

// Slower than the three flashes per second that WCAG allows.
const FLASH_PHASE_MS = 400;

/** Alternates between true and false while `isActive`, starting with true. */
export const useFlash = isActive => {
  const [isLit, setIsLit] = useState(true);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setInterval(
      () => setIsLit(wasLit => !wasLit),
      FLASH_PHASE_MS,
    );
    return () => {
      clearInterval(timer);
      setIsLit(true);
    };
  }, [isActive]);
  return isActive && isLit;
};
