import { useState } from 'react';
import { sharedMessages, useMessages } from '../../../i18n';
import { Button, Card, Checkbox, Dialog, ListRow, spacing, type IconComponent } from '../../../ui';
import { List } from '../../../ui/layout/list';

interface PickerRowProps {
  label: string;
  icon: IconComponent;
  /** Shown while nothing is selected. */
  placeholder: string;
  options: readonly { id: string; label: string }[];
  selectedIds: readonly string[];
  isMultiple?: boolean;
  onChange: (selectedIds: string[]) => void;
}

/** A row that names the selected options and opens a dialog to change them. */
export function PickerRow({
  label,
  icon,
  placeholder,
  options,
  selectedIds,
  isMultiple = false,
  onChange,
}: PickerRowProps) {
  const t = useMessages(sharedMessages);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const summary = options
    .filter(({ id }) => selectedIds.includes(id))
    .map((option) => option.label)
    .join(', ');

  function toggleOption(id: string) {
    const otherIds = isMultiple ? selectedIds.filter((selectedId) => selectedId !== id) : [];
    onChange(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
    if (!isMultiple) closeDialog();
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        description={summary || placeholder}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isOpen={isOpen}
        isScrollable={false}
        title={label}
        onClose={closeDialog}
        footer={<Button label={t('done')} onPress={closeDialog} />}
      >
        <List
          data={options}
          extraData={selectedIds}
          gap={spacing.sm}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Card isPadded={false}>
              <Checkbox
                label={item.label}
                value={selectedIds.includes(item.id)}
                onChange={() => toggleOption(item.id)}
              />
            </Card>
          )}
        />
      </Dialog>
    </>
  );
}
