import type { ComponentProps } from 'react';
import { TextField } from '../../../ui';
import { getTextLimits, type TextFieldName } from '../model/validate-memory-form';
import type { EditorProps } from '../use-memory-editor';

type MemoryTextFieldProps = EditorProps & { name: TextFieldName } & Omit<
    ComponentProps<typeof TextField>,
    'value' | 'onChangeText' | 'maxLength'
  >;

export function MemoryTextField({
  editor: { form, draft },
  name,
  ...fieldProps
}: MemoryTextFieldProps) {
  return (
    <TextField
      {...fieldProps}
      value={form[name]}
      onChangeText={(text) => draft.update({ [name]: text })}
      maxLength={getTextLimits(form.type)[name]}
    />
  );
}
