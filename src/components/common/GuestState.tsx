import type { LucideIcon } from 'lucide-react-native';
import { useAuthEntry } from '../auth/useAuthEntry';
import { Card } from './Card';
import { EmptyNotice } from './EmptyNotice';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { ScreenScroll } from './ScreenScroll';

type GuestStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** What the feature gives, a row each. */
  benefits?: readonly { icon: LucideIcon; title: string; subtitle?: string }[];
  onSignIn: () => void;
};

/** The whole scrolling body of a screen that needs an account. */
export function GuestState({ icon, title, message, benefits, onSignIn }: GuestStateProps) {
  const { label } = useAuthEntry();
  return (
    <ScreenScroll>
      <EmptyNotice icon={icon} title={title} message={message} action={{ label, onPress: onSignIn }} />
      {benefits && (
        <Card variant="list">
          {benefits.map((benefit, index) => (
            <ListRow
              key={benefit.title}
              leading={<IconTile icon={benefit.icon} />}
              title={benefit.title}
              subtitle={benefit.subtitle}
              hasDivider={index < benefits.length - 1}
            />
          ))}
        </Card>
      )}
    </ScreenScroll>
  );
}
