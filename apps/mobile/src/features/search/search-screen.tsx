import { joinDetails } from '@storytelling/domain';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { useIsStoryComplete } from '../../shell';
import {
  Column,
  EmptyState,
  getContentColumnStyle,
  IconButton,
  Screen,
  spacing,
  Text,
  TextField,
  useLiveRegion,
  useTheme,
} from '../../ui';
import { List, type ListRef } from '../../ui/layout/list';
import { getExcerpt } from '../memories';
import { useSearchIndex } from '../search-index';
import { messages } from './messages';
import { ResultRow } from './result-row';

const PAGE_SIZE = 30;
const MAX_QUOTED_QUERY_LENGTH = 40;

const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const t = useMessages(messages);
  const listRef = useRef<ListRef>(null);
  const { searchItems, isComplete: isIndexComplete } = useSearchIndex();
  const isComplete = useIsStoryComplete() && isIndexComplete;
  const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : PAGE_SIZE;
  const { results, hasMore, isCorrected, queryTerms } = useMemo(
    () => searchItems(query, limit),
    [searchItems, query, limit],
  );
  useEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const count = results.length;
  const status = joinDetails(
    count > 0 && t(hasMore ? 'moreResults' : 'resultCount', { count }),
    count > 0 && isCorrected && t('corrected'),
    query !== '' && !isComplete && t('searching'),
  );
  const noResultsTitle = t('noResultsTitle', { query: getExcerpt(query, MAX_QUOTED_QUERY_LENGTH) });
  const hasNoResults = query !== '' && isComplete && count === 0;
  const liveRegionProps = useLiveRegion(hasNoResults ? noResultsTitle : status);
  return (
    <List
      ref={listRef}
      data={results}
      extraData={queryTerms}
      gap={spacing.sm}
      estimatedItemSize={104}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ item }) => item.id}
      renderItem={({ item }) => <ResultRow result={item} queryTerms={queryTerms} />}
      onEndReached={() => hasMore && setPaging({ query, limit: limit * 2 })}
      ListHeaderComponent={
        <Column {...liveRegionProps} style={{ paddingBottom: spacing.sm }}>
          {query === '' && (
            <EmptyState illustration="search" title={t('introTitle')} message={t('introMessage')} />
          )}
          {hasNoResults && (
            <EmptyState
              illustration="search"
              title={noResultsTitle}
              message={t('noResultsMessage')}
            />
          )}
          {status !== '' && (
            <Text variant="caption" color="textMuted">
              {status}
            </Text>
          )}
        </Column>
      }
    />
  );
});

export function SearchScreen() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { isNarrow } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const clearText = () => {
    setText('');
    inputRef.current?.focus();
  };
  return (
    <Screen title={tShared('search')} isScrollable={false}>
      <Column style={[getContentColumnStyle(), { paddingVertical: spacing.sm }]}>
        <TextField
          ref={inputRef}
          label={t('label')}
          isLabelHidden
          placeholder={isNarrow ? tShared('search') : t('placeholder')}
          icon={Search}
          value={text}
          onChangeText={setText}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          trailing={text !== '' && <IconButton icon={X} label={t('clear')} onPress={clearText} />}
        />
      </Column>
      <SearchResults query={query} />
    </Screen>
  );
}
