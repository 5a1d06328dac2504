import { canAddContent, MAX_GEDCOM_BYTES } from '@storytelling/domain';
import type { FamilyTreeParseResult, TreeIndividual } from '@storytelling/domain/gedcom';
import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { useMessages } from '../../i18n';
import {
  ForbiddenScreen,
  LoadingScreen,
  useAction,
  useIsStoryComplete,
  useServices,
  useStory,
} from '../../shell';
import { Button, EmptyState, FieldError, Screen } from '../../ui';
import { importMessages } from '../import';
import { EventReview } from './event-review';
import { messages } from './messages';
import { SubjectPicker } from './subject-picker';

export function FamilyTreeScreen() {
  const t = useMessages(messages);
  const title = useMessages(importMessages)('importFamilyTree');
  const { filePicker } = useServices();
  const canAdd = useStory((view) => canAddContent(view.actor));
  const isStoryComplete = useIsStoryComplete();
  const [result, setResult] = useState<FamilyTreeParseResult | null>(null);
  const [subject, setSubject] = useState<TreeIndividual | null>(null);
  const pickFile = useAction(async () => {
    const [file] = await filePicker.pickFiles(['gedcom'], { multiple: false });
    if (!file) return;
    const { parseFamilyTree } = await import('@storytelling/domain/gedcom/parser');
    setResult(
      file.size > MAX_GEDCOM_BYTES
        ? { ok: false, reason: 'too_large' }
        : parseFamilyTree(await file.readBytes()),
    );
  });

  if (!canAdd) return <ForbiddenScreen />;
  // Events that have not been downloaded yet would be offered again.
  if (!isStoryComplete) return <LoadingScreen />;
  if (result?.ok) {
    return subject ? (
      <EventReview tree={result.tree} subject={subject} onBack={() => setSubject(null)} />
    ) : (
      <Screen title={title} isScrollable={false} onBack={() => setResult(null)}>
        <SubjectPicker tree={result.tree} onSelect={setSubject} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <EmptyState illustration="timeline" title={t('introTitle')} message={t('introMessage')}>
        <Button
          label={t('chooseFile')}
          icon={Network}
          isBusy={pickFile.isPending}
          onPress={pickFile.run}
        />
        <FieldError message={pickFile.errorMessage ?? (result && t(`failure.${result.reason}`))} />
      </EmptyState>
    </Screen>
  );
}
