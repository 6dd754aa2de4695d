import Blocks from 'lucide-react-native/icons/blocks';
import Code from 'lucide-react-native/icons/code';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { CoinLink } from '../../api/generated';
import { getDomain } from '../../domain/news/getDomain';
import { useServices } from '../../services/useServices';
import { Card, IconTile, ListRow, showErrorToast, useIsNarrowLayout } from '../common';

const LINK_ICONS = {
  website: Globe,
  whitepaper: FileText,
  explorer: Blocks,
  sourceCode: Code,
  community: Users,
};
const WEB_URL_PATTERN = /^https?:\/\//i;

/** Each link shows its host, and opens in the browser. A link of another scheme could open another app, so it is left out. */
export function CoinLinkList({ links }: { links: CoinLink[] }) {
  const { t } = useTranslation();
  const services = useServices();
  const isNarrow = useIsNarrowLayout();
  const webLinks = links.filter(({ url }) => WEB_URL_PATTERN.test(url));
  const openLink = (url: string) =>
    void services.links.openExternalUrl(url).catch((error: unknown) => showErrorToast(error, t));

  return (
    <Card variant="list">
      {webLinks.map(({ kind, url }, index) => (
        <ListRow
          key={kind}
          leading={!isNarrow && <IconTile icon={LINK_ICONS[kind]} />}
          title={t(`coin.about.link.${kind}`)}
          subtitle={getDomain(url)}
          hasChevron
          hasDivider={index < webLinks.length - 1}
          onPress={() => openLink(url)}
        />
      ))}
    </Card>
  );
}
