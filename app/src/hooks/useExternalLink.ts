import { useState } from 'react';
import { Linking } from 'react-native';

/** `hasFailed` is true when no installed app could open `url`. */
export function useExternalLink(url: string) {
  const [hasFailed, setHasFailed] = useState(false);

  async function openLink() {
    try {
      await Linking.openURL(url);
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return { openLink, hasFailed };
}
