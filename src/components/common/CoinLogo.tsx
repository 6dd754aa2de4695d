import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { createStyles, sizes } from '../../theme';
import { Monogram } from './Monogram';

type CoinLogoProps = { symbol: string; imageUrl: string | null | undefined; size?: number };

/** Falls back to a monogram when `imageUrl` is missing or fails to load. */
export function CoinLogo({ symbol, imageUrl, size = sizes.logo }: CoinLogoProps) {
  const styles = useStyles();
  // A recycled list row keeps its state, so the failure is stored with the URL it belongs to.
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!imageUrl || imageUrl === failedUrl) return <Monogram text={symbol} size={size} />;
  return (
    <Image
      key={imageUrl}
      aria-hidden
      source={{ uri: imageUrl }}
      fadeDuration={0}
      onError={() => setFailedUrl(imageUrl)}
      style={[styles.logo, { width: size, height: size, borderRadius: size / 2 }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // The border outlines a white logo in the light theme, and a black one in the dark theme.
  logo: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
