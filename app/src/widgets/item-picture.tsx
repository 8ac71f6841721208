import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View, type DimensionValue } from 'react-native';
import { getHashedFile, loadFileUri } from '../core/files/file-cache';
import { useAccount, useStatus } from '../hooks/account';
import { createStyles, Icon, radius } from '../ui';

function useImageUri(kind: 'thumbnails' | 'pictures', hash: string | null): string | null {
  const account = useAccount();
  const [loaded, setLoaded] = useState<{ hash: string; uri: string }>();
  // A failed download is retried when the connection returns.
  const isConnected = useStatus((status) => status.trouble === null);

  useEffect(() => {
    if (!hash) return;
    let isCurrent = true;
    loadFileUri(account, getHashedFile(kind, hash)).then(
      (uri) => isCurrent && uri && setLoaded({ hash, uri }),
      (error) => account.device.reportFault(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [account, kind, hash, isConnected]);

  // Lists recycle rows, so `loaded` may belong to the previous item.
  return loaded?.hash === hash ? loaded.uri : null;
}

interface ItemPictureProps {
  /** Null shows a placeholder. */
  hash: string | null;
  /** The height, and the default width. */
  size: number;
  width?: DimensionValue;
  /** Loads the full-size picture, showing the thumbnail until it arrives. */
  fullResolution?: boolean;
}

export function ItemPicture({ hash, size, width = size, fullResolution }: ItemPictureProps) {
  const styles = useStyles();
  const thumbnailUri = useImageUri('thumbnails', hash);
  const uri = useImageUri('pictures', fullResolution ? hash : null) ?? thumbnailUri;
  return (
    <View
      aria-hidden
      style={[styles.frame, uri !== null && styles.loaded, { width, height: size, padding: size / 16 }]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          alt=""
          recyclingKey={hash}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.image}
        />
      ) : (
        <Icon name="package" color="edge" size={Math.min(size / 2.5, 48)} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md, backgroundColor: colors.sunken },
  // The server flattens every picture onto white.
  loaded: { borderWidth: 1, borderColor: colors.rule, backgroundColor: 'white' },
  image: { width: '100%', height: '100%' },
}));
