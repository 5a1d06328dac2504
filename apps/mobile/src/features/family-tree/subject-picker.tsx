import { joinDetails } from '@storytelling/domain';
import {
  filterIndividuals,
  rankIndividuals,
  type FamilyTree,
  type TreeIndividual,
} from '@storytelling/domain/gedcom';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { Avatar, Card, Column, ListRow, spacing, Text, TextField, useTheme } from '../../ui';
import { List } from '../../ui/layout/list';
import { messages } from './messages';

interface SubjectPickerProps {
  tree: FamilyTree;
  onSelect: (individual: TreeIndividual) => void;
}

/** Lists the tree's people, those most like the story's subject first. */
export function SubjectPicker({ tree, onSelect }: SubjectPickerProps) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const story = useStory((view) => view.story);
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  const rankedIndividuals = useMemo(() => rankIndividuals(tree.individuals, story), [tree, story]);
  const individuals = useMemo(
    () => filterIndividuals(rankedIndividuals, query),
    [rankedIndividuals, query],
  );
  const header = (
    <Column gap="md" style={{ paddingBottom: spacing.md }}>
      <Text variant={isNarrow ? 'story' : 'question'} headingLevel={2}>
        {t('subjectQuestion', { name: story.subjectName })}
      </Text>
      <TextField
        label={t('searchPeople')}
        icon={Search}
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {individuals.length === 0 && <Text color="textMuted">{t('noPeople')}</Text>}
    </Column>
  );
  return (
    <List
      ListHeaderComponent={header}
      data={individuals}
      extraData={isNarrow}
      gap={spacing.sm}
      estimatedItemSize={72}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ xref }) => xref}
      renderItem={({ item }) => (
        <Card isPadded={false}>
          <ListRow
            title={item.name ?? t('unnamed')}
            description={joinDetails(
              item.birthYear !== null && t('born', { year: item.birthYear }),
              item.deathYear !== null && t('died', { year: item.deathYear }),
            )}
            leading={!isNarrow && <Avatar name={item.name ?? '?'} size={40} />}
            onPress={() => onSelect(item)}
          />
        </Card>
      )}
    />
  );
}
