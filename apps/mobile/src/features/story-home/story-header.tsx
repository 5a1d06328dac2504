import type { Story } from '@storytelling/domain';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { routes, useStory } from '../../shell';
import { BackButton, getCircleStyle, Header, IconButton, spacing, useTheme } from '../../ui';
import { StoryCover, useCoverFile } from '../stories';
import { messages } from './messages';
import { StoryMenu } from './story-menu';

function useBirthLabel({ subjectBirthDate: date, subjectBirthDatePrecision }: Story) {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  if (date === null) return null;
  return subjectBirthDatePrecision === 'decade'
    ? t('bornInDecade', { date: formatDate({ date, datePrecision: 'decade' }) })
    : t('born', { date: formatDate({ date, datePrecision: 'year' }) });
}

export function StoryHeader() {
  const t = useMessages(sharedMessages);
  const { isWide, textScale } = useTheme();
  const story = useStory((view) => view.story);
  const coverFile = useCoverFile();
  const birthLabel = useBirthLabel(story);
  return (
    <Header
      title={story.subjectName}
      subtitle={[story.relationLabel, birthLabel].filter(Boolean).join(' · ')}
      leading={
        <>
          {!isWide && <BackButton onPress={() => router.dismissTo(routes.stories)} />}
          {(isWide || textScale === 1) && (
            <StoryCover
              subjectName={story.subjectName}
              file={coverFile}
              variant="thumbnail"
              style={[
                getCircleStyle(44),
                { marginLeft: isWide ? spacing.md : 0, marginRight: spacing.sm },
              ]}
            />
          )}
        </>
      }
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('search')}
            onPress={() => router.push(routes.search(story.id))}
          />
          <StoryMenu />
        </>
      }
    />
  );
}
