import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';

import { useDeviceAdapters } from '../../device/device-adapters-context';
import { useSession } from '../../store';

/** Loads a photo with the session's token, and keeps it out of the unencrypted disk cache. */
export function PrivateImage({
  imageUrl,
  ...imageProps
}: ImageProps & { imageUrl: string }): ReactElement {
  const { apiUrl } = useDeviceAdapters();
  const { token } = useSession();
  const source = useMemo(
    () =>
      token ? { uri: apiUrl + imageUrl, headers: { Authorization: `Bearer ${token}` } } : null,
    [apiUrl, imageUrl, token],
  );
  return <Image {...imageProps} source={source} cachePolicy="memory" />;
}
