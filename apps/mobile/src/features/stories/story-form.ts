import { buildCoverCommit, mergeCommits, type CommitInput } from '@storytelling/client';
import { entities, getChangedFields, type MutationInput, type Story } from '@storytelling/domain';
import { z } from 'zod';
import { localFileSchema } from '../../shell';
import { createDateInput, dateInputSchema, readDateInput } from '../../ui';

export const storyFormSchema = z.object({
  subjectName: z.string(),
  relationLabel: z.string(),
  birthDate: dateInputSchema,
  /** The saved cover, until the user removes or replaces it. */
  coverMediaId: z.string().nullable(),
  pickedCover: z
    .object({ file: localFileSchema, width: z.number().nullable(), height: z.number().nullable() })
    .nullable(),
});
export type StoryForm = z.infer<typeof storyFormSchema>;

export function createStoryForm(story: Story | null, locale: string): StoryForm {
  return {
    subjectName: story?.subjectName ?? '',
    relationLabel: story?.relationLabel ?? '',
    birthDate: createDateInput(
      story && { date: story.subjectBirthDate, datePrecision: story.subjectBirthDatePrecision },
      locale,
    ),
    coverMediaId: story?.coverMediaId ?? null,
    pickedCover: null,
  };
}

function getStoryFields(
  { subjectName, relationLabel, birthDate, coverMediaId }: StoryForm,
  locale: string,
) {
  const { date, datePrecision } = readDateInput(birthDate, locale);
  return {
    subjectName,
    relationLabel,
    coverMediaId,
    subjectBirthDate: date,
    subjectBirthDatePrecision: datePrecision,
  };
}

export function validateStoryForm(form: StoryForm, locale: string) {
  const { subjectName, relationLabel } = entities.story.editableFields;
  return {
    isNameValid: subjectName.safeParse(form.subjectName).success,
    areDetailsValid:
      relationLabel.safeParse(form.relationLabel).success &&
      readDateInput(form.birthDate, locale).problem === null,
  };
}

/** Builds the commit of a valid `form`. An `initialForm` of null creates the story. */
export function buildStoryCommit(
  storyId: string,
  form: StoryForm,
  initialForm: StoryForm | null,
  locale: string,
): CommitInput {
  const fields = getStoryFields(form, locale);
  const parts: (MutationInput | CommitInput)[] = [];
  if (initialForm === null) {
    parts.push({ entity: 'story', entityId: storyId, operation: 'create', fields });
  } else {
    const changedFields = getChangedFields('story', getStoryFields(initialForm, locale), fields);
    if (Object.keys(changedFields).length > 0) {
      parts.push({
        entity: 'story',
        entityId: storyId,
        operation: 'update',
        fields: changedFields,
      });
    }
  }
  if (form.pickedCover) {
    const { file, ...size } = form.pickedCover;
    parts.push(buildCoverCommit(storyId, file, size));
  }
  if (initialForm?.coverMediaId && form.coverMediaId === null) {
    parts.push({ entity: 'mediaFile', entityId: initialForm.coverMediaId, operation: 'delete' });
  }
  return mergeCommits(parts);
}
