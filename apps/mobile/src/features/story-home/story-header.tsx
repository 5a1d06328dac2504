import { joinDetails, type Story } from '@storytelling/domain';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { sharedMessages, useFormat, useMessages } from '../../i18n';
import { routes, useStory } from '../../shell';
import { BackButton, getCircleStyle, Header, IconButton, spacing, useTheme } from '../../ui';
import { StoryCover, useCoverFile } from '../stories';
import { messages } from './messages';
import { StoryMenu } from './story-menu';

/** The window width from which the cover leaves room for the titles, at a text scale of 1. */
const MIN_WIDTH_FOR_COVER = 375;

function useBirthLabel({ subjectBirthDate: date, subjectBirthDatePrecision }: Story) {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  if (date === null) return null;
  return subjectBirthDatePrecision === 'decade'
    ? t('bornInDecade', { date: formatDate({ date, datePrecision: 'decade' }) })
    : t('born', { date: formatDate({ date, datePrecision: 'year' }) });
}

export const StoryHeader = memo(function StoryHeader() {
  const t = useMessages(sharedMessages);
  const { isWide, isCompact, textScale } = useTheme();
  const hasCover = useWindowDimensions().width >= MIN_WIDTH_FOR_COVER * textScale;
  const story = useStory((view) => view.story);
  const coverFile = useCoverFile();
  const birthLabel = useBirthLabel(story)?.replace(/ (?=\d)/, '\u00A0');
  const details = [story.relationLabel, birthLabel].filter(Boolean);
  return (
    <Header
      title={story.subjectName}
      subtitle={joinDetails(...details.slice(0, isCompact ? 1 : undefined))}
      leading={
        <>
          {!isWide && <BackButton onPress={() => router.dismissTo(routes.stories)} />}
          {hasCover && (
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
});
