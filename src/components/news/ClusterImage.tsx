import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { NewsItem } from '../../api/generated';
import { useCoin } from '../../store/market';
import { colorsByScheme, createStyles, pickSeriesColorName, radii, useColors } from '../../theme';
import { CoinLogo, Glow } from '../common';

const LOGO_BLUR_RADIUS = 30;
/** Light in both themes, because a dark glow turns a pale tint gray. */
const LOGO_GLOW_COLOR = colorsByScheme.dark.textPrimary;

type ClusterImageProps = { cluster: NewsItem; logoSize: number; style: StyleProp<ViewStyle> };

/** The publisher's image. Until it loads, or without one, the first coin's logo shows on a background of its own colors. */
export function ClusterImage({ cluster, logoSize, style }: ClusterImageProps) {
  const colors = useColors();
  const styles = useStyles();
  const coin = useCoin(cluster.coinTags[0]);
  // A recycled list row keeps its state, so the load is stored with the URL it belongs to.
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const { imageUrl } = cluster;
  const isImageLoaded = imageUrl !== null && imageUrl === loadedUrl;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {!isImageLoaded && (
        <>
          {coin?.logoUrl ? (
            <Image
              source={{ uri: coin.logoUrl }}
              blurRadius={LOGO_BLUR_RADIUS}
              resizeMode="stretch"
              style={styles.tint}
            />
          ) : (
            <Glow color={colors[pickSeriesColorName(cluster.source)]} opacity={0.3} />
          )}
          <Glow color={colors.surfaceRaised} opacity={1} centerX="100%" centerY="100%" radius="150%" />
          {/* Gives a black logo contrast against its own dark tint. */}
          <Glow color={LOGO_GLOW_COLOR} opacity={0.14} centerX="50%" centerY="50%" radius="55%" />
          {coin ? (
            <CoinLogo symbol={coin.symbol} imageUrl={coin.logoUrl} size={logoSize} />
          ) : (
            <View>
              <Newspaper color={colors.textSecondary} size={logoSize * 0.75} strokeWidth={1.5} />
            </View>
          )}
        </>
      )}
      {imageUrl !== null && (
        <Image
          key={imageUrl}
          source={{ uri: imageUrl }}
          resizeMethod="resize"
          onLoad={() => setLoadedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  // Shows only the logo's left edge, because its center is often a white glyph that would gray the tint.
  tint: { position: 'absolute', top: '-25%', left: '-40%', width: '500%', height: '150%', opacity: 0.5 },
}));
