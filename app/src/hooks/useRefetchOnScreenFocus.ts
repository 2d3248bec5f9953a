import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

/** Refetches when the user returns to a screen, which stays mounted while another is shown. */
export function useRefetchOnScreenFocus(
  refetch: (options: RefetchOptions) => Promise<unknown>
): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) void refetch({ cancelRefetch: false });
      hasBeenFocused.current = true;
    }, [refetch])
  );
}
