import BookHeart from 'lucide-react-native/icons/book-heart';
import Mic from 'lucide-react-native/icons/mic';
import { useMessages } from '../../i18n';
import { Column, IconCircle, Illustration, Row, Text, useTheme } from '../../ui';
import { messages } from './messages';
import { useAccessStatus } from './use-access-status';

const STATEMENTS = [
  { key: 'benefit', icon: Mic, tone: 'accent' },
  { key: 'promise', icon: BookHeart, tone: 'success' },
] as const;

export function PaywallIntroduction() {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const status = useAccessStatus();
  return (
    <>
      <Column gap="xs">
        <Illustration name="album" width={150} />
        <Text variant="title" align="center" headingLevel={2}>
          {t('headline')}
        </Text>
        <Text color="textMuted" align="center">
          {status.kind === 'trial'
            ? t('trialDaysLeft', { count: status.daysLeft })
            : t(`status.${status.kind}`)}
        </Text>
      </Column>
      {STATEMENTS.map(({ key, icon, tone }) => (
        <Row key={key} gap="md" align="flex-start">
          {!isNarrow && <IconCircle icon={icon} tone={tone} />}
          <Column gap="none" isFlexible>
            <Text variant="label">{t(`${key}Title`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(key)}
            </Text>
          </Column>
        </Row>
      ))}
    </>
  );
}
