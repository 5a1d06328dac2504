import type { ExportFormat } from '@storytelling/domain';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMessages } from '../../i18n';
import { Column, IconCircle, Row, Text, useTheme } from '../../ui';
import { exportMessages } from './messages';

const FORMAT_ICONS = { zip: Archive, pdf: BookOpen };

interface FormatHeadingProps {
  format: ExportFormat;
  headingLevel: 2 | 3;
  caption?: string;
}

export function FormatHeading({ format, headingLevel, caption }: FormatHeadingProps) {
  const t = useMessages(exportMessages);
  const { isNarrow } = useTheme();
  return (
    <Row gap="md">
      {!isNarrow && <IconCircle icon={FORMAT_ICONS[format]} size={48} />}
      <Column gap="none" isFlexible>
        <Text variant="heading" headingLevel={headingLevel}>
          {t(`format.${format}`)}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </Column>
    </Row>
  );
}
