import { Chip } from '../controls/chip';
import { ListRow } from '../controls/list-row';
import { SelectionMark } from '../controls/toggles';
import type { IconComponent } from '../icon';
import { ListGroup } from '../layout/card';
import { Column, Row } from '../layout/flex';
import { Text } from '../text';
import { useTheme } from '../theme';

const MANUAL_SELECTION_PROPS: object = { dataSet: { manualSelection: true } };

interface ChoiceGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string; description?: string; icon?: IconComponent }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** For an `onChange` that saves or moves the focus: the arrow keys then do not select. */
  isSelectionManual?: boolean;
  /** `rows` has room for each option's `description`. */
  layout?: 'chips' | 'rows';
}

/** A radio group with every option in view. */
export function ChoiceGroup<Value extends string | number | null>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  isSelectionManual = false,
  layout = 'chips',
}: ChoiceGroupProps<Value>) {
  const { isCompact } = useTheme();
  return (
    <Column
      gap="sm"
      role="radiogroup"
      aria-label={label}
      {...(isSelectionManual && MANUAL_SELECTION_PROPS)}
    >
      {!isLabelHidden && <Text variant="captionStrong">{label}</Text>}
      {layout === 'chips' ? (
        <Row isWrapping gap={isCompact ? 'xs' : 'sm'}>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      ) : (
        <ListGroup>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              description={option.description}
              isChecked={option.value === value}
              leading={<SelectionMark shape="circle" isSelected={option.value === value} />}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
