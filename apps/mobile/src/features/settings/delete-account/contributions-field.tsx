import type { Story } from '@storytelling/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useMessages } from '../../../i18n';
import { routes } from '../../../shell';
import { ChoiceGroup, Column, ListGroup, ListRow, Text } from '../../../ui';
import { messages } from './messages';

const CHOICES = ['keep', 'erase'] as const;

interface ContributionsFieldProps {
  /** The stories that others own, for which an export is offered. */
  joinedStories: readonly Story[];
  keepContributions: boolean;
  onChange: (keepContributions: boolean) => void;
}

export function ContributionsField({
  joinedStories,
  keepContributions,
  onChange,
}: ContributionsFieldProps) {
  const t = useMessages(messages);
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>
        {t('contributions')}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('contributionsQuestion')}
      </Text>
      <ChoiceGroup
        label={t('contributions')}
        isLabelHidden
        layout="rows"
        options={CHOICES.map((value) => ({
          value,
          label: t(value),
          description: t(`${value}Hint`),
        }))}
        value={keepContributions ? 'keep' : 'erase'}
        onChange={(value) => onChange(value === 'keep')}
      />
      {joinedStories.length > 0 && (
        <ListGroup>
          {joinedStories.map(({ id, subjectName }) => (
            <ListRow
              key={id}
              icon={Download}
              title={t('exportStory')}
              description={subjectName}
              onPress={() => router.push(routes.export(id))}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
