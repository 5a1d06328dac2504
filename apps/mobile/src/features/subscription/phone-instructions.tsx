import { router } from 'expo-router';
import { useMessages } from '../../i18n';
import { routes, useUser } from '../../shell';
import { Button, Card, Column, Row, Text } from '../../ui';
import { messages } from './messages';

/** A browser has no store: this says how to subscribe on a phone, and what to do without one. */
export function PhoneInstructions() {
  const t = useMessages(messages);
  const { email } = useUser();
  const steps = [t('step.install'), t('step.signIn', { email }), t('step.subscribe')];
  return (
    <>
      <Card tone="accent">
        <Text variant="label" headingLevel={3}>
          {t('stepsTitle')}
        </Text>
        <Column gap="sm" role="list">
          {steps.map((step, index) => (
            <Row key={step} align="flex-start" role="listitem">
              <Text variant="captionStrong" color="accent" style={{ flexShrink: 0 }}>
                {index + 1}.
              </Text>
              <Text variant="caption">{step}</Text>
            </Row>
          ))}
        </Column>
      </Card>
      <Card>
        <Text variant="label" headingLevel={3}>
          {t('noPhoneTitle')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('noPhone')}
        </Text>
        <Button
          label={t('contactUs')}
          variant="tonal"
          isCompact
          onPress={() => router.replace(routes.settingsPage('feedback'))}
        />
      </Card>
    </>
  );
}
