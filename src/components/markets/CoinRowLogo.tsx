import { createContext, startTransition, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes } from '../../theme';
import { CoinLogo } from '../common';

/** True while the list scrolls too fast for a row to be read. */
export const IsFlingingContext = createContext(false);

/**
 * Requesting and decoding an image is a row's largest cost, so the logo follows the row's text in a later frame, and
 * a row that is visible only during a fling never requests it.
 */
export function CoinRowLogo({ symbol, logoUrl }: { symbol: string; logoUrl: string | null }) {
  const styles = useStyles();
  const isFlinging = useContext(IsFlingingContext);
  const [requestedUrl, setRequestedUrl] = useState<string | null>(null);

  useEffect(() => {
    if (!isFlinging) startTransition(() => setRequestedUrl(logoUrl));
  }, [isFlinging, logoUrl]);

  if (logoUrl !== null && logoUrl !== requestedUrl) return <View style={styles.placeholder} />;
  return <CoinLogo symbol={symbol} imageUrl={logoUrl} />;
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    width: sizes.logo,
    height: sizes.logo,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
