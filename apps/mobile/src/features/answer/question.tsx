import type { LinkQuestion } from '@storytelling/domain';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect } from 'react';
import { sharedMessages, useLocale, useMessages } from '../../i18n';
import { getAspectRatio, useAction, useServices } from '../../shell';
import { Avatar, Button, Column, MAX_PINNED_TEXT_SCALE, Picture, radii, Row, Text } from '../../ui';
import { messages } from './messages';

const MAX_PHOTO_HEIGHT = 360;

/** Unmounting it stops the speech, so that a recording never holds it. */
export function ReadAloudButton({ text }: { text: string }) {
  const t = useMessages(messages);
  const { speech } = useServices();
  const { language } = useLocale();
  const speak = useAction(() => speech.speakText(text, language));
  const { isPending } = speak;
  useEffect(() => (isPending ? speech.stopSpeaking : undefined), [isPending, speech]);
  return (
    <Button
      label={t(isPending ? 'stopReading' : 'readAloud')}
      icon={isPending ? Square : Volume2}
      variant="tonal"
      isCompact
      style={{ alignSelf: 'center' }}
      onPress={isPending ? speech.stopSpeaking : speak.run}
    />
  );
}

function QuestionPhoto({ photo }: { photo: NonNullable<LinkQuestion['photo']> }) {
  const t = useMessages(messages);
  const aspectRatio = getAspectRatio(photo);
  return (
    <Picture
      uri={photo.url}
      recyclingKey={photo.url}
      label={t('photo')}
      rotationDegrees={photo.rotationDegrees}
      style={{
        aspectRatio,
        alignSelf: 'center',
        width: '100%',
        maxWidth: MAX_PHOTO_HEIGHT * aspectRatio,
        borderRadius: radii.card,
      }}
    />
  );
}

export function Question({ link: { askerName, question, photo } }: { link: LinkQuestion }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const name = askerName ?? tShared('unnamedMember');
  return (
    <Column>
      <Row justify="center">
        <Avatar name={name} size={36} />
        <Text variant="label" color="accent" maxScale={MAX_PINNED_TEXT_SCALE}>
          {t('asks', { name })}
        </Text>
      </Row>
      <Text variant="question" align="center" headingLevel={1}>
        {question}
      </Text>
      {photo && <QuestionPhoto photo={photo} />}
    </Column>
  );
}
