import { answerLinksApi, canAddContent, type AnswerLink } from '@storytelling/domain';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { useEndpointQuery, useStory, useStoryId } from '../../shell';
import { Banner, IconCircle, ListGroup, ListRow, useTheme } from '../../ui';
import { useIsOnline, useRefetchOnChange } from '../connection';
import { AskRow } from './entry-points';
import { LinkDialog } from './link-dialog';
import { messages } from './messages';

/** The user's valid links, or for the owner everyone's. */
export function LinkList() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { isNarrow } = useTheme();
  const canAsk = useStory((view) => canAddContent(view.actor));
  const memories = useStory((view) => view.tables.memory);
  const enabled = useIsOnline() && canAsk;
  const query = useEndpointQuery(
    answerLinksApi.listLinks,
    { params: { storyId: useStoryId() } },
    { enabled },
  );
  useRefetchOnChange(query, canAsk && memories);
  const [openLink, setOpenLink] = useState<AnswerLink | null>(null);
  if (!canAsk) return null;

  return (
    <>
      <ListGroup title={t('links')}>
        {query.data?.links.map((link) => (
          <ListRow
            key={link.id}
            leading={
              !isNarrow &&
              (link.answerCount > 0 ? (
                <IconCircle icon={Check} tone="success" size={44} />
              ) : (
                <IconCircle icon={Link} tone="neutral" size={44} />
              ))
            }
            title={link.question}
            description={`${t('questionFor', { name: link.narratorName })} · ${t('answerCount', { count: link.answerCount })}`}
            onPress={() => setOpenLink(link)}
          />
        ))}
        <AskRow />
      </ListGroup>
      {enabled && query.isLoadingError && (
        <Banner
          message={t('linksFailed')}
          action={{ label: tShared('retry'), onPress: () => void query.refetch() }}
        />
      )}
      {openLink && <LinkDialog link={openLink} onClose={() => setOpenLink(null)} />}
    </>
  );
}
