import { canAddContent } from '@storytelling/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useFormat, useMessages } from '../../i18n';
import { routes, useIsStoryComplete, useOpenEditor, useStory } from '../../shell';
import { Button, Card, CATEGORY_ICONS, spacing, Text } from '../../ui';
import { getBirthDate } from '../events';
import { EmptyTab } from '../memories';
import { messages } from './messages';

function MilestoneButtons() {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  const openEditor = useOpenEditor();
  const story = useStory((view) => view.story);
  const birthDate = getBirthDate(story);
  return (
    <>
      <Button
        label={t('addFirstMilestone')}
        icon={Plus}
        onPress={() => openEditor(routes.newEvent(story.id))}
      />
      {birthDate && (
        <Button
          label={t('addBirth', {
            date: formatDate(
              birthDate.datePrecision === 'decade'
                ? birthDate
                : { ...birthDate, datePrecision: 'year' },
            ),
          })}
          icon={CATEGORY_ICONS.birth}
          variant="secondary"
          onPress={() => openEditor(routes.newEvent(story.id, { category: 'birth' }))}
        />
      )}
    </>
  );
}

export function EmptyTimeline() {
  const t = useMessages(messages);
  const name = useStory((view) => view.story.subjectName);
  const canAdd = useStory((view) => canAddContent(view.actor));
  return (
    <EmptyTab
      illustration="timeline"
      title={t('emptyTitle')}
      message={t(canAdd ? 'emptyMessage' : 'emptyViewerMessage', { name })}
    >
      {canAdd && <MilestoneButtons />}
    </EmptyTab>
  );
}

/** Heads a timeline that has memories and no event yet. */
export function FirstMilestoneCard() {
  const t = useMessages(messages);
  const isComplete = useIsStoryComplete();
  const isNeeded = useStory((view) => view.tables.event.size === 0 && canAddContent(view.actor));
  if (!isComplete || !isNeeded) return null;
  return (
    <Card tone="accent" style={{ gap: spacing.md, marginBottom: spacing.sm }}>
      <Text variant="heading">{t('emptyTitle')}</Text>
      <MilestoneButtons />
    </Card>
  );
}
