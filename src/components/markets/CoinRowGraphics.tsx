import { memo, startTransition, useContext, useEffect, useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes } from '../../theme';
import { CoinLogo, Sparkline } from '../common';
import { AreGraphicsDeferredContext, useIsChangeDeferred } from './rowDeferral';

/**
 * Requesting and decoding an image is a row's largest cost, so the logo follows the row's text in a later frame, and
 * a row that is visible only during a fling never requests it.
 */
export function CoinRowLogo({ symbol, logoUrl }: { symbol: string; logoUrl: string | null }) {
  const isDeferred = useContext(AreGraphicsDeferredContext);
  const [requestedUrl, setRequestedUrl] = useState<string | null>(null);

  useEffect(() => {
    if (!isDeferred) startTransition(() => setRequestedUrl(logoUrl));
  }, [isDeferred, logoUrl]);

  if (logoUrl !== null && logoUrl !== requestedUrl) return <LogoPlaceholder />;
  return <CoinLogo symbol={symbol} imageUrl={logoUrl} />;
}

const LogoPlaceholder = memo(function LogoPlaceholder() {
  return <View style={useStyles().placeholder} />;
});

/** While graphics are deferred, it keeps a line that is already drawn and draws no other. */
export function CoinRowSparkline({ values, color, ...sparklineProps }: ComponentProps<typeof Sparkline>) {
  const isDeferred = useIsChangeDeferred(values, useContext(AreGraphicsDeferredContext));
  // The blank has constant props, so a recycled row does not render it again.
  if (isDeferred) return <Sparkline values={null} color="textTertiary" {...sparklineProps} />;
  return <Sparkline values={values} color={color} {...sparklineProps} />;
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    width: sizes.logo,
    height: sizes.logo,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
