import type { AnswerLink } from '@storytelling/domain';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { createTranslate, useFormat, useMessages } from '../../i18n';
import { useAction, useServices } from '../../shell';
import {
  Banner,
  Button,
  Card,
  Column,
  FieldError,
  Row,
  spacing,
  Text,
  useScrollIntoView,
  useTheme,
} from '../../ui';
import { messages } from './messages';

interface LinkDetailsProps {
  link: AnswerLink;
  isSharePrimary: boolean;
}

function ShareButtons({
  link: { question, language },
  url,
  isSharePrimary,
}: LinkDetailsProps & { url: string }) {
  const t = useMessages(messages);
  const { sharing, clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const [viewRef, scrollIntoView] = useScrollIntoView();
  useEffect(() => {
    if (isCopied) scrollIntoView();
  }, [isCopied, scrollIntoView]);
  const share = useAction(async () => {
    const text = createTranslate(messages, language, String)('shareText', { question, url });
    setIsCopied((await sharing.shareText(text)) === 'copied');
  });
  const copy = useAction(async () => {
    await clipboard.copyText(url);
    setIsCopied(true);
  });
  const buttonProps = { isCompact: true, style: { flexGrow: 1 } };
  return (
    <View ref={viewRef} style={{ gap: spacing.md }}>
      <Row isWrapping>
        <Button
          {...buttonProps}
          label={t('share')}
          icon={Share}
          variant={isSharePrimary ? 'primary' : 'secondary'}
          onPress={share.run}
        />
        <Button
          {...buttonProps}
          label={t('copy')}
          icon={Copy}
          variant="secondary"
          onPress={copy.run}
        />
      </Row>
      {isCopied && <Banner tone="success" icon={Check} message={t('copied')} />}
      <FieldError message={share.errorMessage ?? copy.errorMessage} />
    </View>
  );
}

export function LinkDetails(props: LinkDetailsProps) {
  const t = useMessages(messages);
  const { narratorName, question, url, expiresAt } = props.link;
  const date = useFormat().formatTimestamp(expiresAt);
  // In a compact window the question would push the buttons out of the viewport.
  const { isCompact } = useTheme();
  const shareButtons = url !== null && <ShareButtons {...props} url={url} />;
  return (
    <Column gap="md">
      {isCompact && shareButtons}
      <Card tone="accent">
        <Text variant="captionStrong" color="accent">
          {t('questionFor', { name: narratorName })}
        </Text>
        <Text variant="story">{question}</Text>
      </Card>
      {!isCompact && shareButtons}
      <Text variant="caption" color="textMuted" align="center">
        {t('terms', { date })}
      </Text>
    </Column>
  );
}
